import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { formatCitationDetails } from '@/domain/citations/citationText';
import type { Citation } from '@/domain/records/types';

/** The work in italics, then the rest of the citation. */
export function CitationLine({ citation }: { citation: Citation }): ReactNode {
  const details = formatCitationDetails(citation);
  return (
    <Text variant="secondary">
      <Text variant="secondaryItalic">{citation.work}</Text>
      {details !== '' && `, ${details}`}
    </Text>
  );
}
