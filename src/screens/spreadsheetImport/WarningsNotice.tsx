import { useState, type ReactNode } from 'react';

import { DescriptionList } from '@/components/settings/DescriptionList';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import type { ImportWarning } from '@/domain/spreadsheet/warnings';
import { formatInteger } from '@/domain/text/wording';

const WARNINGS_PER_PAGE = 50;

/** Shows the first warning, and the others on request. */
export function WarningsNotice({ warnings }: { warnings: ImportWarning[] }): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstWarning] = warnings;
  if (!firstWarning) return null;
  return (
    <>
      <Notice tone="warning" title={firstWarning.message} message={firstWarning.outcome}>
        {warnings.length > 1 && (
          <LinkButton
            label={`See all ${formatInteger(warnings.length)}`}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </Notice>
      {isListOpen && <WarningsSheet warnings={warnings} onClose={() => setIsListOpen(false)} />}
    </>
  );
}

interface WarningsSheetProps {
  warnings: ImportWarning[];
  onClose: () => void;
}

function WarningsSheet({ warnings, onClose }: WarningsSheetProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(WARNINGS_PER_PAGE);
  const hiddenCount = warnings.length - visibleCount;
  const entries = warnings
    .slice(0, visibleCount)
    .map(({ message, outcome }) => ({ title: message, description: outcome }));
  return (
    <BottomSheet title="To Check" onClose={onClose}>
      <DescriptionList entries={entries} />
      {hiddenCount > 0 && (
        <LinkButton
          label={`Show more (${formatInteger(hiddenCount)} left)`}
          onPress={() => setVisibleCount(visibleCount + WARNINGS_PER_PAGE)}
        />
      )}
    </BottomSheet>
  );
}
