import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CitationContent } from '@/domain/citations/citationForm';

import { CitationRow } from './CitationRow';

interface CitationOptionsProps<Option> {
  label: string;
  options: Option[];
  onSelect: (option: Option) => void;
}

/** A labelled list of works to choose from. Renders nothing when `options` is empty. */
export function CitationOptions<Option extends CitationContent>({
  label,
  options,
  onSelect,
}: CitationOptionsProps<Option>): ReactNode {
  if (options.length === 0) return null;
  return (
    <View className="gap-1">
      <Text role="heading" variant="label">
        {label}
      </Text>
      <View className="gap-2 rounded-input border border-border bg-input px-3.5 py-2">
        {options.map((option, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <CitationRow
              citation={option}
              icon="add-circle-outline"
              onPress={() => onSelect(option)}
            />
          </Fragment>
        ))}
      </View>
    </View>
  );
}
