import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { CARD_FRAME_CLASSES } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { GRADE_COLORS, SHADOWS } from '@/constants/theme';
import { explainSuggestion, formatPoints } from '@/domain/condition/conditionText';
import { formatDefectList } from '@/domain/condition/defects';
import { formatGrade, GRADES, type Grade } from '@/domain/condition/grades';
import { suggestGrade } from '@/domain/condition/grading';
import type { Condition } from '@/domain/records/types';
import { joinParts } from '@/domain/text/wording';

import { GradeGuideSheet } from './GradeGuideSheet';

/** The card is fixed above the checklist, so both of these limit its height. */
const MIN_WINDOW_HEIGHT_FOR_SCALE = 700;
const LIMITED_SCALE = { maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

/** The live suggestion and its reason. Pressing it explains the grades. */
export function SuggestionCard({ condition }: { condition: Condition }): ReactNode {
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const showsScale = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_SCALE;
  const { defects, unscoredDefects } = condition;
  const grade = suggestGrade(defects);
  const points = formatPoints(defects);
  const explanation = explainSuggestion(defects);
  const unscoredText =
    unscoredDefects.length > 0 && `Not counted: ${formatDefectList(unscoredDefects).toLowerCase()}`;

  return (
    <>
      <Pressable
        role="button"
        aria-label={joinParts(
          [`Suggested grade: ${formatGrade(grade)}`, points, explanation, unscoredText],
          '. ',
        )}
        accessibilityHint="Explains the grades"
        onPress={() => setIsGuideOpen(true)}
        style={SHADOWS.card}
        className={`gap-2 px-4 py-3 active:opacity-70 ${CARD_FRAME_CLASSES}`}
      >
        <View>
          <View className="flex-row items-center gap-1">
            <Text variant="label" {...LIMITED_SCALE}>
              Suggested grade
            </Text>
            <Icon name="information-circle-outline" size={17} color="heading" />
            <Text variant="strong" className="flex-1 text-right" {...LIMITED_SCALE}>
              {points}
            </Text>
          </View>
          <View className="min-h-[38px] flex-row gap-3">
            <Text variant="display" style={{ color: GRADE_COLORS[grade] }} {...LIMITED_SCALE}>
              {formatGrade(grade)}
            </Text>
            <Text variant="secondary" className="flex-1 self-center text-right" {...LIMITED_SCALE}>
              {explanation}
            </Text>
          </View>
        </View>
        {showsScale && <GradeScale currentGrade={grade} />}
        {unscoredText && (
          <Text variant="secondaryItalic" color="warning" {...LIMITED_SCALE}>
            {unscoredText}
          </Text>
        )}
      </Pressable>
      {isGuideOpen && <GradeGuideSheet onClose={() => setIsGuideOpen(false)} />}
    </>
  );
}

function GradeScale({ currentGrade }: { currentGrade: Grade }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {GRADES.map((grade) => {
        const isCurrent = grade === currentGrade;
        return (
          <View key={grade} style={{ flex: grade === 'VeryGood' ? 1.8 : 1 }} className="gap-1">
            <View
              style={{ backgroundColor: GRADE_COLORS[grade], opacity: isCurrent ? 1 : 0.22 }}
              className="h-2 rounded-full"
            />
            <Text
              variant={isCurrent ? 'secondaryStrong' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="text-center"
            >
              {formatGrade(grade)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
