import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

interface BylineProps {
  dateLabel: string | null;
  makerLabel: string | null;
  variant?: 'secondary' | 'body';
  numberOfLines?: number;
}

/** The date of a sheet, then its maker in italics. */
export function Byline({
  dateLabel,
  makerLabel,
  variant = 'secondary',
  numberOfLines,
}: BylineProps): ReactNode {
  return (
    <Text variant={variant} color="muted" numberOfLines={numberOfLines}>
      {dateLabel ?? 'Undated'}
      {makerLabel !== null && (
        <Text variant={`${variant}Italic`} color="muted">{` · ${makerLabel}`}</Text>
      )}
    </Text>
  );
}
