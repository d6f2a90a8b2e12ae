import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

const HEADINGS = ['Title', 'Maker', 'Year'];
const EXAMPLE_ROWS = [
  ['Islandia', 'Ortelius', 'c. 1590'],
  ['Guiana', 'Blaeu', '1635'],
  ['Île de France', 'Delisle', '1711'],
];
const COLUMN_WIDTH_CLASSES = ['w-[41%]', 'w-[31%]', 'w-[28%]'];

/** An illustration of the layout that the import expects. */
export function ExampleTable(): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label="An example table with the columns Title, Maker and Year"
      className="overflow-hidden rounded-input border border-border"
    >
      <ExampleRow cells={HEADINGS} isHeader />
      {EXAMPLE_ROWS.map((cells) => (
        <ExampleRow key={cells[0]} cells={cells} />
      ))}
    </View>
  );
}

function ExampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  return (
    <View className={`flex-row border-border ${isHeader ? 'bg-background' : 'border-t'}`}>
      {cells.map((cell, index) => (
        <View
          key={cell}
          className={`border-border py-1.5 pl-2.5 ${COLUMN_WIDTH_CLASSES[index]} ${index > 0 ? 'border-l' : ''}`}
        >
          <Text
            variant={isHeader ? 'label' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}
