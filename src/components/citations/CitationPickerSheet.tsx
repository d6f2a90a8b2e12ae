import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import {
  createErrorFocusRequest,
  ErrorFocusContext,
  type ErrorFocusRequest,
} from '@/components/ui/errorFocus';
import { ErrorNotice } from '@/components/ui/Notice';
import type { CitationContent } from '@/domain/citations/citationForm';
import type { Citation } from '@/domain/records/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAddCitation } from '@/hooks/useCitations';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { confirmDiscard } from '@/stores/dialogStore';

import { CitationSearch } from './CitationSearch';
import { useCitationForm } from './useCitationForm';
import { WorkFields } from './WorkFields';

const DISCARD_MESSAGE = 'What you entered for this citation will be lost.';

interface CitationPickerSheetProps {
  /** The citations that are already linked. */
  excludedIds?: string[];
  /** The sheet then closes. When this returns a promise that rejects, it shows the error instead. */
  onSelect: (citation: Citation) => unknown;
  onClose: () => void;
}

/**
 * Picks a citation from the library, or adds one to it. The form replaces the search in the same
 * overlay, because a nested FormSheet would have to close in one update with this sheet.
 */
export function CitationPickerSheet({
  excludedIds = [],
  onSelect,
  onClose,
}: CitationPickerSheetProps): ReactNode {
  const addCitation = useAddCitation();
  const form = useCitationForm();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [searchText, setSearchText] = useState('');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [errorFocusRequest, setErrorFocusRequest] = useState<ErrorFocusRequest | null>(null);
  useLeaveGuard({ hasUnsavedChanges: form.hasChanges && !isRunning, message: DISCARD_MESSAGE });

  async function selectCitation(citation: Citation): Promise<void> {
    if (await runAction(async () => onSelect(citation))) onClose();
  }

  async function addAndSelectCitation(content: CitationContent): Promise<void> {
    if (await runAction(async () => onSelect(await addCitation(content)))) onClose();
  }

  function openForm(): void {
    form.setFields({ work: searchText });
    setIsFormOpen(true);
  }

  function submitForm(): void {
    const content = form.validateForm();
    if (content) addAndSelectCitation(content);
    else setErrorFocusRequest(createErrorFocusRequest());
  }

  async function handleClose(): Promise<void> {
    if (isRunning) return;
    if (!form.hasChanges || (await confirmDiscard(DISCARD_MESSAGE))) onClose();
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      {isFormOpen ? (
        <Button label="Save and cite" isBusy={isRunning} onPress={submitForm} />
      ) : (
        <Button variant="secondary" icon="add" label="New citation" onPress={openForm} />
      )}
    </>
  );

  return (
    <BottomSheet
      title={isFormOpen ? 'New Citation' : 'Cite a Work'}
      onClose={handleClose}
      footer={footer}
    >
      {isFormOpen ? (
        <ErrorFocusContext value={errorFocusRequest}>
          <WorkFields form={form} isNewCitation />
        </ErrorFocusContext>
      ) : (
        <CitationSearch
          excludedIds={excludedIds}
          searchText={searchText}
          onChangeSearchText={setSearchText}
          onSelectCitation={selectCitation}
          onSelectReference={addAndSelectCitation}
        />
      )}
    </BottomSheet>
  );
}
