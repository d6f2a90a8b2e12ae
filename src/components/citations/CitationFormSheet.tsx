import type { ReactNode } from 'react';

import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import type { CitationContent } from '@/domain/citations/citationForm';
import { formatCount } from '@/domain/text/wording';

import { LocatorFields } from './LocatorFields';
import { useCitationForm } from './useCitationForm';
import { WorkFields } from './WorkFields';

interface CitationFormSheetProps {
  /** Absent for a new citation. */
  citation?: CitationContent;
  /** The number of items that use `citation`. */
  itemCount?: number;
  onSave: (content: CitationContent) => Promise<unknown>;
  onClose: () => void;
}

export function CitationFormSheet({
  citation,
  itemCount = 0,
  onSave,
  onClose,
}: CitationFormSheetProps): ReactNode {
  const form = useCitationForm(citation);
  return (
    <FormSheet
      title={citation ? 'Edit Citation' : 'New Citation'}
      subject="citation"
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      {itemCount > 0 && (
        <Notice tone="primary" title={`Changes affect ${formatCount(itemCount, 'item')}`} />
      )}
      <WorkFields form={form} isNewCitation={!citation} />
      <LocatorFields
        values={form.values}
        onChange={form.setFields}
        hint="Leave these empty if each sheet has its own."
      />
    </FormSheet>
  );
}
