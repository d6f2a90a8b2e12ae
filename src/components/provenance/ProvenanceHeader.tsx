import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeader } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';

interface ProvenanceHeaderProps {
  hasEntries: boolean;
  onAdd: () => void;
}

/** The header of the Provenance card, with the message of its empty state. */
export function ProvenanceHeader({ hasEntries, onAdd }: ProvenanceHeaderProps): ReactNode {
  return (
    <View className="gap-3">
      <CardHeader icon="time-outline" title="Provenance">
        <LinkButton
          label="Add"
          accessibilityLabel="Add a source"
          className="-m-1"
          onPress={onAdd}
        />
      </CardHeader>
      {!hasEntries && (
        <Text color="muted">
          No sources yet. Add where you bought this sheet, and who owned it before.
        </Text>
      )}
    </View>
  );
}
