import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import type { PhotoSource } from '@/platform/photos/photoPicker';

interface PhotoSourceButtonsProps {
  onSelect: (source: PhotoSource) => void;
  isDisabled: boolean;
}

export function PhotoSourceButtons({ onSelect, isDisabled }: PhotoSourceButtonsProps): ReactNode {
  return (
    <Columns>
      <Button
        variant="secondary"
        icon="images-outline"
        label="Library"
        isDisabled={isDisabled}
        onPress={() => onSelect('library')}
      />
      <Button
        icon="camera-outline"
        label="Camera"
        isDisabled={isDisabled}
        onPress={() => onSelect('camera')}
      />
    </Columns>
  );
}
