import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CitationPickerSheet } from '@/components/citations/CitationPickerSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { useCitations } from '@/hooks/useCitations';

import { CitationLine } from './CitationLine';

interface ComparisonCitationFieldProps {
  citationId: string | null;
  onChange: (citationId: string | null) => void;
}

export function ComparisonCitationField({
  citationId,
  onChange,
}: ComparisonCitationFieldProps): ReactNode {
  const citations = useCitations(citationId === null ? [] : [citationId]);
  const citation = citations.find(({ id }) => id === citationId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {citation ? (
        <View className="mt-2 flex-row items-center rounded-input bg-primary-subtle pl-3.5">
          <Icon name="library-outline" size={18} color="primary" />
          <View className="flex-1 py-2 pl-2.5">
            <CitationLine citation={citation} />
          </View>
          <IconButton
            icon="close"
            label="Unlink citation"
            color="muted"
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <LinkButton
          icon="library-outline"
          label="Link a citation"
          className="self-start"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <CitationPickerSheet
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
