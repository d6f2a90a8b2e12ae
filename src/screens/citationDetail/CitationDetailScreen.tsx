import { useState, type ReactNode } from 'react';

import { CitationFormSheet } from '@/components/citations/CitationFormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { describeCitationDeletion } from '@/domain/citations/citationUsageText';
import {
  useCitationUsage,
  useDeleteCitation,
  useUpdateCitation,
  type CitationUsage,
} from '@/hooks/useCitations';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { requestConfirmation } from '@/stores/dialogStore';
import { showErrorToast } from '@/stores/toastStore';

import { CitationHeading } from './CitationHeading';
import { CitingItemList } from './CitingItemList';

const SCREEN_TITLE = 'Citation';

export function CitationDetailScreen({ route }: ScreenProps<'CitationDetail'>): ReactNode {
  const query = useCitationUsage(route.params.citationId);
  if (query.data) return <CitationDetail usage={query.data} />;
  return (
    <Screen title={SCREEN_TITLE}>
      {query.data === null ? (
        <ScrollPage>
          <EmptyState icon="library-outline" title="This work is no longer in your library" />
        </ScrollPage>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function CitationDetail({ usage }: { usage: CitationUsage }): ReactNode {
  const navigation = useAppNavigation();
  const updateCitation = useUpdateCitation();
  const deleteCitation = useDeleteCitation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { citation, itemCount } = usage;

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this citation?',
      message: describeCitationDeletion(citation.work, itemCount),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteCitation(citation.id);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  const actions = (
    <>
      <IconButton icon="trash-outline" label="Delete this citation" onPress={handleDelete} />
      <LinkButton
        label="Edit"
        accessibilityLabel="Edit this citation"
        variant="button"
        color="text"
        className="px-2.5"
        onPress={() => setIsFormOpen(true)}
      />
    </>
  );

  return (
    <Screen title={SCREEN_TITLE} actions={actions}>
      <CitingItemList
        citationId={citation.id}
        header={<CitationHeading citation={citation} itemCount={itemCount} />}
      />
      {isFormOpen && (
        <CitationFormSheet
          citation={citation}
          itemCount={itemCount}
          onSave={(content) => updateCitation({ ...content, id: citation.id })}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </Screen>
  );
}
