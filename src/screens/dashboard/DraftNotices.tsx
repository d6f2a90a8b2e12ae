import type { ReactNode } from 'react';

import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { describeDraftLoss } from '@/domain/editor/draftValidation';
import type { EditorDraft } from '@/domain/editor/editorDraft';
import { useDiscardDraft, useUnfinishedDrafts } from '@/hooks/useDrafts';
import { useAppNavigation } from '@/navigation/routes';
import { confirmDiscard } from '@/stores/dialogStore';

/** Offers back each draft that was open when the app was closed. */
export function DraftNotices(): ReactNode {
  const navigation = useAppNavigation();
  const discardDraft = useDiscardDraft();

  async function handleDiscard(draft: EditorDraft): Promise<void> {
    if (await confirmDiscard(describeDraftLoss(draft))) discardDraft(draft.record.item.id);
  }

  return useUnfinishedDrafts().map((draft) => {
    const { id, title } = draft.record.item;
    return (
      <Notice
        key={id}
        tone="warning"
        icon="create-outline"
        title={draft.isNewItem ? 'You have an unfinished sheet' : 'You have unsaved changes'}
        message={title.trim() || 'No title yet'}
      >
        <LinkButton
          label="Continue"
          onPress={() => navigation.navigate('ItemEditor', { itemId: id })}
        />
        <LinkButton label="Discard" color="danger" onPress={() => handleDiscard(draft)} />
      </Notice>
    );
  });
}
