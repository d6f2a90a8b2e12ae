import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SECTION_HEADINGS } from '@/components/record/sectionHeadings';
import { CARD_FRAME_CLASSES, CardHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SHADOWS } from '@/constants/theme';
import type { RecordSection } from '@/domain/editor/editorDraft';

interface DetailSectionProps {
  section: RecordSection;
  /** One line, shown while the section is collapsed. */
  summary: string;
  badge?: ReactNode;
  /** Mounted only while the section is expanded. */
  children: ReactNode;
}

export function DetailSection({
  section,
  summary,
  badge,
  children,
}: DetailSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(section === 'identification');
  const { title, icon } = SECTION_HEADINGS[section];
  const subtitle = isExpanded ? undefined : summary || 'Nothing recorded yet';
  return (
    <View style={SHADOWS.card} className={CARD_FRAME_CLASSES}>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={subtitle}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[67px] justify-center px-4 py-3 active:opacity-60"
      >
        <CardHeader icon={icon} title={title} subtitle={subtitle}>
          {badge}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </CardHeader>
      </Pressable>
      {isExpanded && (
        <View className="mx-4 gap-3 border-t border-border pb-4 pt-3">{children}</View>
      )}
    </View>
  );
}
