import type { IconName } from '@/components/ui/Icon';
import type { RecordSection } from '@/domain/editor/editorDraft';

export const SECTION_HEADINGS: Record<
  RecordSection,
  { title: string; shortTitle: string; icon: IconName }
> = {
  identification: { title: 'Identification', shortTitle: 'Identification', icon: 'map-outline' },
  makers: { title: 'Makers', shortTitle: 'Makers', icon: 'people-outline' },
  attribution: { title: 'Attribution', shortTitle: 'Attribution', icon: 'finger-print-outline' },
  edition: { title: 'Edition & Printing', shortTitle: 'Edition', icon: 'layers-outline' },
  condition: { title: 'Condition', shortTitle: 'Condition', icon: 'shield-checkmark-outline' },
  provenance: { title: 'Provenance & References', shortTitle: 'Provenance', icon: 'time-outline' },
};
