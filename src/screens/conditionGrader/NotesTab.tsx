import type { ReactNode } from 'react';

import { PaperCard } from '@/components/condition/PaperCard';
import { UnscoredDefectsCard } from '@/components/condition/UnscoredDefectsCard';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { pickPaperFields } from '@/domain/condition/conditionEdits';
import { getPaperFacts } from '@/domain/condition/conditionText';
import { setConditionFields } from '@/domain/records/recordUpdates';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useServiceContext } from '@/hooks/useServiceContext';

import { SaveStatus } from './SaveStatus';
import type { GraderForm } from './useGraderForm';

export function NotesTab({ form }: { form: GraderForm }): ReactNode {
  const { playHaptic } = useServiceContext();
  const { applyUpdate } = useRecordEditor();
  const { runAction, isRunning, errorMessage } = useAsyncAction();

  async function saveNotes(): Promise<void> {
    await applyUpdate(setConditionFields(pickPaperFields(form.condition)));
    playHaptic('success');
  }

  const footer = (
    <>
      <NotesStatus form={form} />
      <Button
        label="Save Notes"
        isBusy={isRunning}
        isDisabled={!form.hasUnsavedNotes}
        onPress={() => runAction(saveNotes)}
      />
    </>
  );

  return (
    <FormPage footer={footer} errorMessage={errorMessage}>
      <PaperCard form={form} />
      <UnscoredDefectsCard form={form} />
    </FormPage>
  );
}

function NotesStatus({ form }: { form: GraderForm }): ReactNode {
  if (form.hasUnsavedNotes) return <SaveStatus state="unsaved" message="Not saved yet" />;
  if (getPaperFacts(form.savedCondition).length === 0) {
    return <SaveStatus state="empty" message="Saving notes does not grade the sheet" />;
  }
  return <SaveStatus state="saved" message="Notes saved" />;
}
