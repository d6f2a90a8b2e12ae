import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { truncateText } from '@/domain/spreadsheet/cellText';

const MAX_EXAMPLE_LENGTH = 120;

interface ChoiceRowProps {
  title: string;
  /** Text from the file, shown on one line. */
  example: string | undefined;
  /** A select with the chip appearance. */
  children: ReactNode;
}

/** Unlike ControlRow, it bounds both sides, because both show text of any length from the file. */
export function ChoiceRow({ title, example, children }: ChoiceRowProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant={example ? 'secondary' : 'secondaryItalic'} numberOfLines={1}>
          {example ? truncateText(example, MAX_EXAMPLE_LENGTH) : 'Empty'}
        </Text>
      </View>
      <View className="max-w-[60%]">{children}</View>
    </View>
  );
}
