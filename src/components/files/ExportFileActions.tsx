import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { ExportFile } from '@/platform/files/fileExchange';

const SAVED_MESSAGE = 'Saved to your files';

type Delivery = 'save' | 'share';

interface ExportFileActionsProps {
  file: ExportFile;
  onSaved?: () => void;
  /** The share sheet does not report whether the user sent the file or cancelled. */
  onShareClosed?: () => void;
}

/** The buttons that take a finished file out of the app. Fits a card, a footer or a bottom sheet. */
export function ExportFileActions({
  file,
  onSaved,
  onShareClosed,
}: ExportFileActionsProps): ReactNode {
  const { fileExchange, playHaptic } = useServiceContext();
  const saveAction = useAsyncAction('Could not save the file — try another folder');
  const shareAction = useAsyncAction('Could not share the file — please try again');
  const [lastDelivery, setLastDelivery] = useState<Delivery>('save');
  const [savedFile, setSavedFile] = useState<ExportFile | null>(null);

  async function saveFile(): Promise<void> {
    setLastDelivery('save');
    if (!(await fileExchange.saveFile(file))) return;
    setSavedFile(file);
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(SAVED_MESSAGE);
    onSaved?.();
  }

  async function shareFile(): Promise<void> {
    setLastDelivery('share');
    await fileExchange.shareFile(file);
    onShareClosed?.();
  }

  const { errorMessage } = lastDelivery === 'save' ? saveAction : shareAction;
  return (
    <View className="gap-3">
      <ErrorNotice message={errorMessage} />
      {savedFile === file && !errorMessage && (
        <Notice tone="primary" icon="checkmark-circle-outline" title={SAVED_MESSAGE} />
      )}
      <Columns>
        <Button
          label="Share"
          variant="secondary"
          isBusy={shareAction.isRunning}
          isDisabled={saveAction.isRunning}
          onPress={() => shareAction.runAction(shareFile)}
        />
        <Button
          label={saveAction.isRunning ? 'Saving' : 'Save to Files'}
          isBusy={saveAction.isRunning}
          isDisabled={shareAction.isRunning}
          onPress={() => saveAction.runAction(saveFile)}
        />
      </Columns>
    </View>
  );
}
