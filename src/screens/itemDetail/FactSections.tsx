import type { ReactNode } from 'react';

import { SECTION_HEADINGS } from '@/components/record/sectionHeadings';
import { Button } from '@/components/ui/Button';
import { FactGrid } from '@/components/ui/FactGrid';
import { Text } from '@/components/ui/Text';
import type { RecordSection } from '@/domain/editor/editorDraft';
import {
  getEditionFacts,
  getIdentificationFacts,
  getMakerFacts,
  type Fact,
} from '@/domain/records/itemFacts';
import { joinParts } from '@/domain/text/wording';
import { useRecord } from '@/hooks/useRecordEditor';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';

import { DetailSection } from './DetailSection';

const SUMMARY_FACT_COUNT = 2;

export function IdentificationSection(): ReactNode {
  const facts = getIdentificationFacts(useRecord().item, useSettings().lengthUnit);
  return (
    <FactSection
      section="identification"
      facts={facts}
      emptyMessage="No date, size or sheet detail yet."
    />
  );
}

export function MakersSection(): ReactNode {
  const facts = getMakerFacts(useRecord().item);
  return (
    <FactSection
      section="makers"
      facts={facts}
      emptyMessage="No cartographer, engraver or publisher yet."
    />
  );
}

export function EditionSection(): ReactNode {
  const facts = getEditionFacts(useRecord().item);
  return (
    <FactSection
      section="edition"
      facts={facts}
      emptyMessage="No edition, language or projection yet."
    />
  );
}

interface FactSectionProps {
  section: RecordSection;
  facts: Fact[];
  emptyMessage: string;
}

function FactSection({ section, facts, emptyMessage }: FactSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const itemId = useRecord().item.id;
  const distinctValues = [...new Set(facts.map((fact) => fact.value))];
  return (
    <DetailSection
      section={section}
      summary={joinParts(distinctValues.slice(0, SUMMARY_FACT_COUNT))}
    >
      {facts.length > 0 ? <FactGrid facts={facts} /> : <Text color="muted">{emptyMessage}</Text>}
      <Button
        variant="secondary"
        label={`Edit ${SECTION_HEADINGS[section].title}`}
        onPress={() => navigation.navigate('ItemEditor', { itemId, section })}
      />
    </DetailSection>
  );
}
