import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ConservationCard } from '@/components/condition/ConservationCard';
import { SuggestionCard } from '@/components/condition/SuggestionCard';
import { useDefectPhotoImport } from '@/components/condition/useDefectPhotoImport';
import { SavedRecordProvider } from '@/components/record/SavedRecordProvider';
import { buildOptions } from '@/components/ui/option';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { capitalizeFirst } from '@/domain/text/wording';
import type { ScreenProps } from '@/navigation/routes';

import { GradeHistoryCard } from './GradeHistoryCard';
import { GradeTab } from './GradeTab';
import { NotesTab } from './NotesTab';
import { PhotosTab } from './PhotosTab';
import { UnsavedTabLink } from './UnsavedTabLink';
import { useGraderForm } from './useGraderForm';

const SCREEN_TITLE = 'Condition Grader';

const TABS = ['grade', 'notes', 'photos', 'history'] as const;
type Tab = (typeof TABS)[number];
const TAB_OPTIONS = buildOptions(TABS, capitalizeFirst);

export function ConditionGraderScreen({ route }: ScreenProps<'ConditionGrader'>): ReactNode {
  return (
    <SavedRecordProvider itemId={route.params.itemId} screenTitle={SCREEN_TITLE}>
      <Screen title={SCREEN_TITLE}>
        <GraderTabs />
      </Screen>
    </SavedRecordProvider>
  );
}

/** Owns the edits and the photo import, so that both survive a change of tab. */
function GraderTabs(): ReactNode {
  const form = useGraderForm();
  const photoImport = useDefectPhotoImport();
  const { paddingHorizontal } = usePageInsets();
  const [tab, setTab] = useState<Tab>('grade');

  return (
    <>
      <View style={{ paddingHorizontal }} className="gap-3 pt-3">
        <SegmentedControl
          role="tab"
          label="Condition record"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
        {form.hasUnsavedGrade && tab !== 'grade' && (
          <UnsavedTabLink message="The grade has unsaved changes" onPress={() => setTab('grade')} />
        )}
        {form.hasUnsavedNotes && tab !== 'notes' && (
          <UnsavedTabLink
            message="The notes have unsaved changes"
            onPress={() => setTab('notes')}
          />
        )}
        {tab === 'grade' && <SuggestionCard condition={form.condition} />}
      </View>
      {tab === 'grade' && <GradeTab form={form} />}
      {tab === 'notes' && <NotesTab form={form} />}
      {tab === 'photos' && <PhotosTab form={form} photoImport={photoImport} />}
      {tab === 'history' && (
        <ScrollPage>
          <ConservationCard />
          <GradeHistoryCard />
        </ScrollPage>
      )}
    </>
  );
}
