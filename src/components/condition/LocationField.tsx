import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { createLocation, describeLocation, getPhotographedSides } from '@/domain/photos/markers';
import type { DefectLocation } from '@/domain/records/types';
import { useRecord } from '@/hooks/useRecordEditor';

import { MarkerEditor } from './MarkerEditor';

interface LocationFieldProps {
  photoId: string;
  value: DefectLocation | null;
  onChange: (location: DefectLocation | null) => void;
}

export function LocationField({ photoId, value, onChange }: LocationFieldProps): ReactNode {
  const [firstSide] = getPhotographedSides(useRecord().photos);
  const [isEditing, setIsEditing] = useState(false);

  if (!firstSide) {
    return (
      <Field label="Marker">
        <Text color="muted">Photograph the whole sheet to mark where this is.</Text>
      </Field>
    );
  }
  return (
    <Field label="Marker">
      <View className="-my-2 flex-row flex-wrap items-center gap-x-4">
        <Text color={value ? 'text' : 'muted'} className="grow py-2">
          {value ? describeLocation(value) : 'Not on the map'}
        </Text>
        {value && (
          <LinkButton
            label="Remove"
            accessibilityLabel="Remove the marker"
            onPress={() => onChange(null)}
          />
        )}
        <LinkButton
          icon="locate-outline"
          label={value ? 'Move' : 'Place'}
          accessibilityLabel={value ? 'Move the marker' : 'Place a marker'}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && (
        <MarkerEditor
          photoId={photoId}
          initialLocation={value ?? createLocation(firstSide)}
          onConfirm={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Field>
  );
}
