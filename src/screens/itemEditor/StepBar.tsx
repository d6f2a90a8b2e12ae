import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SECTION_HEADINGS } from '@/components/record/sectionHeadings';
import { Icon } from '@/components/ui/Icon';
import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { RECORD_SECTIONS, type RecordSection } from '@/domain/editor/editorDraft';

interface StepBarProps {
  currentSection: RecordSection;
  onSelect: (section: RecordSection) => void;
}

export function StepBar({ currentSection, onSelect }: StepBarProps): ReactNode {
  const { paddingHorizontal } = usePageInsets();
  const isNarrow = useIsNarrowScreen();
  const { title, shortTitle } = SECTION_HEADINGS[currentSection];
  const stepNumber = RECORD_SECTIONS.indexOf(currentSection) + 1;
  return (
    <View style={{ paddingHorizontal }} className="gap-1 pb-1 pt-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="shrink"
        >
          {isNarrow ? shortTitle : title}
        </Text>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >{`Step ${stepNumber} of ${RECORD_SECTIONS.length}`}</Text>
      </View>
      <View
        role="tablist"
        aria-label="Steps"
        className="-mx-0.5 flex-row items-center justify-between"
      >
        <View className="absolute inset-x-2 h-px bg-outline" />
        {RECORD_SECTIONS.map((section) => {
          const isCurrent = section === currentSection;
          return (
            <Pressable
              key={section}
              role="tab"
              aria-label={SECTION_HEADINGS[section].title}
              aria-selected={isCurrent}
              onPress={() => onSelect(section)}
              className="p-0.5 active:opacity-70"
            >
              <View
                className={`h-10 w-10 items-center justify-center rounded-input border ${isCurrent ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
              >
                <Icon
                  name={SECTION_HEADINGS[section].icon}
                  color={isCurrent ? 'surface' : 'muted'}
                />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
