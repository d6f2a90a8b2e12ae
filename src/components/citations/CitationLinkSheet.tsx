import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormSheet } from '@/components/ui/FormSheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { buildLocatorValues, parseLocatorValues } from '@/domain/citations/citationForm';
import { replaceCitationLink, unlinkCitation } from '@/domain/citations/citationLinkUpdates';
import { formatCitationDetails } from '@/domain/citations/citationText';
import type { Citation, CitationLink } from '@/domain/records/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useForm } from '@/hooks/useForm';
import { useRecordEditor, useSaveLabel } from '@/hooks/useRecordEditor';
import { requestConfirmation } from '@/stores/dialogStore';

import { LocatorFields } from './LocatorFields';

interface CitationLinkSheetProps {
  citation: Citation;
  link: CitationLink;
  onClose: () => void;
}

export function CitationLinkSheet({ citation, link, onClose }: CitationLinkSheetProps): ReactNode {
  const { applyUpdate } = useRecordEditor();
  const saveLabel = useSaveLabel();
  const { runAction, errorMessage } = useAsyncAction();
  const form = useForm(buildLocatorValues(link), (values) => ({
    ok: true,
    value: { ...link, ...parseLocatorValues(values) },
  }));
  const details = formatCitationDetails(citation);

  async function handleUnlink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Unlink this citation?',
      message: `This sheet loses its link to “${citation.work}”, with its own page and number. The work stays in your library.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => applyUpdate(unlinkCitation(citation.id))))) onClose();
  }

  return (
    <FormSheet
      title="Page & Number"
      subject="citation"
      form={form}
      saveLabel={saveLabel}
      onSave={(editedLink) => applyUpdate(replaceCitationLink(editedLink))}
      onClose={onClose}
    >
      <View className="border-l-2 border-outline pl-3">
        <Text variant="bodyItalic">{citation.work}</Text>
        {details !== '' && <Text variant="secondary">{details}</Text>}
      </View>
      <LocatorFields
        values={form.values}
        onChange={form.setFields}
        fallback={citation}
        hint="Where this sheet appears in the work."
      />
      <ErrorNotice message={errorMessage} />
      <LinkButton
        icon="unlink-outline"
        color="danger"
        label="Unlink from this sheet"
        onPress={handleUnlink}
      />
    </FormSheet>
  );
}
