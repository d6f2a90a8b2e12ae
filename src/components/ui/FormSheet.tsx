import { useState, type ReactNode } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { confirmDiscard, requestConfirmation } from '@/stores/dialogStore';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { createErrorFocusRequest, ErrorFocusContext, type ErrorFocusRequest } from './errorFocus';
import { LinkButton } from './LinkButton';
import { ErrorNotice } from './Notice';

interface FormSheetProps<Value> {
  title: string;
  /** What the form edits, in the collector's words: "treatment", "citation". */
  subject: string;
  /** The result of `useForm`. */
  form: { hasChanges: boolean; validateForm: () => Value | null };
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (value: Value) => Promise<unknown>;
  onClose: () => void;
  saveLabel?: string;
  isSaveDisabled?: boolean;
  /** Adds a Delete link. `message` names what is lost. */
  deletion?: { message: string; onDelete: () => Promise<unknown> };
  children: ReactNode;
}

/** A bottom sheet that edits one entry, and asks before it discards or deletes anything. */
export function FormSheet<Value>({
  title,
  subject,
  form,
  onSave,
  onClose,
  saveLabel = 'Save',
  isSaveDisabled,
  deletion,
  children,
}: FormSheetProps<Value>): ReactNode {
  const { playHaptic } = useServiceContext();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [errorFocusRequest, setErrorFocusRequest] = useState<ErrorFocusRequest | null>(null);
  const discardMessage = `What you entered for this ${subject} will be lost.`;
  useLeaveGuard({ hasUnsavedChanges: form.hasChanges && !isRunning, message: discardMessage });

  async function handleClose(): Promise<void> {
    if (isRunning) return;
    if (!form.hasChanges || (await confirmDiscard(discardMessage))) onClose();
  }

  async function handleSave(): Promise<void> {
    const value = form.validateForm();
    if (value === null) {
      setErrorFocusRequest(createErrorFocusRequest());
    } else if (await runAction(() => onSave(value))) {
      playHaptic('success');
      onClose();
    }
  }

  async function handleDelete(): Promise<void> {
    if (!deletion) return;
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${subject}?`,
      message: deletion.message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(deletion.onDelete))) onClose();
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={saveLabel}
        isBusy={isRunning}
        isDisabled={isSaveDisabled}
        onPress={handleSave}
      />
    </>
  );

  return (
    <BottomSheet title={title} onClose={handleClose} footer={footer}>
      <ErrorFocusContext value={errorFocusRequest}>{children}</ErrorFocusContext>
      {deletion && (
        <LinkButton
          icon="trash-outline"
          color="danger"
          label={`Delete this ${subject}`}
          onPress={handleDelete}
        />
      )}
    </BottomSheet>
  );
}
