import { Fragment, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { toggleValue } from '@/domain/arrays';
import { toggleDefect } from '@/domain/condition/conditionEdits';
import { summarizeSuggestion } from '@/domain/condition/conditionText';
import { SCORED_DEFECT_KEYS, type ScoredDefectKey } from '@/domain/condition/defects';
import { DEFECT_WEIGHTS } from '@/domain/condition/grading';
import { useRecord } from '@/hooks/useRecordEditor';

import type { ConditionForm } from './conditionForm';
import { DefectRow } from './DefectRow';
import { ExplanationToggle } from './ExplanationToggle';

/** The window width, at a font scale of 1, from which the longest word fits in half a row. */
const MIN_TWO_COLUMN_WIDTH = 375;

const SEVERITY_GROUPS = [
  { weight: 1, title: 'Slight', rule: '1 point each' },
  { weight: 2, title: 'Moderate', rule: '2 points each' },
  { weight: 3, title: 'Serious', rule: '3 points each, Good at best' },
];

interface DefectChecklistProps {
  form: ConditionForm;
  /** For a page where SuggestionCard scrolls: a one-column list repeats it between its groups. */
  repeatsSuggestion?: boolean;
}

export function DefectChecklist({ form, repeatsSuggestion }: DefectChecklistProps): ReactNode {
  const { photos } = useRecord();
  const { width, fontScale } = useWindowDimensions();
  const [showsExplanations, setShowsExplanations] = useState(false);
  const hasTwoColumns = !showsExplanations && width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const { defects } = form.condition;

  /** The longest label would break inside a word beside a photo count. */
  function isHalfWidth(key: ScoredDefectKey): boolean {
    const hasPhotos = photos.some((photo) => photo.defectTag === key);
    return hasTwoColumns && !(key === 'foldReinforcement' && hasPhotos);
  }

  function handleToggle(key: ScoredDefectKey): void {
    form.setFields(toggleDefect(key, form.condition, form.savedCondition));
    AccessibilityInfo.announceForAccessibility(summarizeSuggestion(toggleValue(defects, key)));
  }

  return (
    <Card>
      {SEVERITY_GROUPS.map(({ weight, title, rule }) => (
        <Fragment key={weight}>
          <View className="-mb-1.5 gap-0.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text role="heading" variant="label">
                {title}
              </Text>
              <Text variant="secondaryItalic">{rule}</Text>
            </View>
            <View className="-mr-3 flex-row flex-wrap">
              {SCORED_DEFECT_KEYS.filter((key) => DEFECT_WEIGHTS[key] === weight).map((key) => (
                <View key={key} className={`pr-3 ${isHalfWidth(key) ? 'w-1/2' : 'w-full'}`}>
                  <DefectRow
                    form={form}
                    defectKey={key}
                    showsExplanation={showsExplanations}
                    onToggle={() => handleToggle(key)}
                  />
                </View>
              ))}
            </View>
          </View>
          {repeatsSuggestion && !hasTwoColumns ? (
            <View aria-hidden className="rounded-badge bg-primary-subtle px-2 py-1">
              <Text variant="secondaryStrong" color="primary" className="text-center">
                {summarizeSuggestion(defects)}
              </Text>
            </View>
          ) : (
            <Divider />
          )}
        </Fragment>
      ))}
      <ExplanationToggle showsExplanations={showsExplanations} onChange={setShowsExplanations} />
    </Card>
  );
}
