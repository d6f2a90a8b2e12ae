import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import type { RequiredField } from '@/domain/records/completeness';

import { CenturyField } from './CenturyField';
import { DateFields } from './DateFields';
import { DraftAutocompleteField, DraftTextField } from './ItemFields';
import { SheetPhotoGrid } from './SheetPhotoGrid';
import { SimilarItemHint } from './SimilarItemHint';
import { SizeCard } from './SizeCard';
import { TitleField } from './TitleField';

interface IdentificationStepProps {
  focusedField?: RequiredField;
  scrollToOffset: (y: number) => void;
}

export function IdentificationStep({
  focusedField,
  scrollToOffset,
}: IdentificationStepProps): ReactNode {
  // The era has no text input whose focus would scroll it into view.
  const needsScrollRef = useRef(focusedField === 'century');

  function handleDateLayout(event: LayoutChangeEvent): void {
    if (needsScrollRef.current) scrollToOffset(event.nativeEvent.layout.y);
    needsScrollRef.current = false;
  }

  return (
    <>
      <Card>
        <SheetPhotoGrid />
        <TitleField />
        <SimilarItemHint />
        <View onLayout={handleDateLayout} className="gap-3">
          <DateFields autoFocus={focusedField === 'date'} />
          <CenturyField />
        </View>
        <DraftTextField
          field="sheetInfo"
          size="growing"
          placeholder="Sheet number, joins, folds, text on the back"
        />
      </Card>
      <SizeCard />
      <Card>
        <CardHeader icon="compass-outline" title="Subject" />
        <DraftAutocompleteField
          field="itemType"
          kind="title"
          placeholder="Map, sea chart, town plan"
        />
        <DraftAutocompleteField field="depictedRegion" />
        <DraftTextField
          field="fullTitle"
          kind="title"
          size="paragraph"
          placeholder="Word for word, in its own spelling"
        />
      </Card>
      <Card>
        <CardHeader icon="file-tray-stacked-outline" title="In Your Collection" />
        <DraftTextField field="inventoryNumber" kind="notation" />
        <DraftAutocompleteField
          field="physicalLocation"
          kind="prose"
          placeholder="Plan chest, folder or wall"
        />
      </Card>
    </>
  );
}
