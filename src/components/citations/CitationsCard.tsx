import { Fragment, useState, type ReactNode } from 'react';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { linkCitation } from '@/domain/citations/citationLinkUpdates';
import { getLinkedCitations } from '@/domain/citations/citationReferences';
import { formatCitationLocator } from '@/domain/citations/citationText';
import type { CitationLink } from '@/domain/records/types';
import { useCitations } from '@/hooks/useCitations';
import { useRecordEditor } from '@/hooks/useRecordEditor';

import { CitationLinkSheet } from './CitationLinkSheet';
import { CitationPickerSheet } from './CitationPickerSheet';
import { CitationRow } from './CitationRow';

/** Links works to the current record, and edits or removes each of its `citationLinks`. */
export function CitationsCard({ citationLinks }: { citationLinks: CitationLink[] }): ReactNode {
  const { applyUpdate } = useRecordEditor();
  const linkedIds = citationLinks.map((link) => link.citationId);
  const citations = useCitations(linkedIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [editedCitationId, setEditedCitationId] = useState<string | null>(null);
  const editedCitation = citations.find(({ id }) => id === editedCitationId);
  const editedLink = citationLinks.find(({ citationId }) => citationId === editedCitationId);

  return (
    <Card>
      <CardHeader icon="library-outline" title="Citations">
        <LinkButton
          label="Add"
          accessibilityLabel="Add a citation"
          className="-m-1"
          onPress={() => setIsPickerOpen(true)}
        />
      </CardHeader>
      {citationLinks.length === 0 && (
        <Text color="muted">No citations yet. Add the works that describe this sheet.</Text>
      )}
      {getLinkedCitations({ citationLinks }, citations).map((citation, index) => (
        <Fragment key={citation.id}>
          {index > 0 && <Divider />}
          <CitationRow
            citation={citation}
            hint={formatCitationLocator(citation) === '' ? 'Add a page or number' : undefined}
            onPress={() => setEditedCitationId(citation.id)}
          />
        </Fragment>
      ))}
      {isPickerOpen && (
        <CitationPickerSheet
          excludedIds={linkedIds}
          onSelect={(citation) => applyUpdate(linkCitation(citation.id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedCitation && editedLink && (
        <CitationLinkSheet
          citation={editedCitation}
          link={editedLink}
          onClose={() => setEditedCitationId(null)}
        />
      )}
    </Card>
  );
}
