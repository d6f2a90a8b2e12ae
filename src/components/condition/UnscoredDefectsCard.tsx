import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { isMintWithUnscoredDefects, toggleDefect } from '@/domain/condition/conditionEdits';
import {
  DEFECT_LABELS,
  UNSCORED_DEFECT_KEYS,
  type UnscoredDefectKey,
} from '@/domain/condition/defects';

import type { ConditionForm } from './conditionForm';
import { DefectRow } from './DefectRow';
import { ExplanationToggle } from './ExplanationToggle';
import { TaggedPhotosButton } from './TaggedPhotosButton';

export function UnscoredDefectsCard({ form }: { form: ConditionForm }): ReactNode {
  const [showsExplanations, setShowsExplanations] = useState(false);

  function handleToggle(key: UnscoredDefectKey): void {
    form.setFields(toggleDefect(key, form.condition, form.savedCondition));
  }

  function renderRow(key: UnscoredDefectKey): ReactNode {
    return (
      <DefectRow
        key={key}
        form={form}
        defectKey={key}
        showsExplanation
        onToggle={() => handleToggle(key)}
      />
    );
  }

  function renderChip(key: UnscoredDefectKey): ReactNode {
    return (
      <View key={key} className="max-w-full flex-row flex-wrap">
        <Chip
          role="checkbox"
          label={DEFECT_LABELS[key]}
          isSelected={form.condition.unscoredDefects.includes(key)}
          onPress={() => handleToggle(key)}
        />
        <TaggedPhotosButton form={form} defectKey={key} />
      </View>
    );
  }

  return (
    <Card>
      <CardHeader icon="eye-outline" title="Also Noted">
        <Text variant="secondaryItalic">No points</Text>
      </CardHeader>
      {showsExplanations ? (
        <View>{UNSCORED_DEFECT_KEYS.map(renderRow)}</View>
      ) : (
        <ChipGroup>{UNSCORED_DEFECT_KEYS.map(renderChip)}</ChipGroup>
      )}
      {isMintWithUnscoredDefects(form.condition) && (
        <Notice
          tone="warning"
          title="The grade is still Mint"
          message="These add no points. Override the grade if they matter."
        />
      )}
      <Divider />
      <ExplanationToggle showsExplanations={showsExplanations} onChange={setShowsExplanations} />
    </Card>
  );
}
