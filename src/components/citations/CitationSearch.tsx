import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { CitationContent } from '@/domain/citations/citationForm';
import { suggestStandardReferences } from '@/domain/citations/standardReferences';
import type { Citation } from '@/domain/records/types';
import { useCitationUsages } from '@/hooks/useCitations';

import { CitationOptions } from './CitationOptions';

interface CitationSearchProps {
  excludedIds: string[];
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onSelectCitation: (citation: Citation) => void;
  onSelectReference: (reference: CitationContent) => void;
}

/** Searches the library and the standard references together. */
export function CitationSearch({
  excludedIds,
  searchText,
  onChangeSearchText,
  onSelectCitation,
  onSelectReference,
}: CitationSearchProps): ReactNode {
  const usages = useCitationUsages(searchText);
  const citations = usages.rows?.map((usage) => usage.citation);
  const selectableCitations = citations?.filter(({ id }) => !excludedIds.includes(id));
  const references = citations ? suggestStandardReferences(searchText, citations) : [];

  return (
    // The minimum height keeps the search field in position while the result count changes.
    <View className="min-h-80 gap-3">
      <SearchField
        placeholder="Search authors and works"
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      {usages.isError && (
        <Notice tone="danger" title="Could not read your library">
          <LinkButton label="Retry" onPress={usages.refetch} />
        </Notice>
      )}
      <CitationOptions
        label="In your library"
        options={selectableCitations ?? []}
        onSelect={onSelectCitation}
      />
      {usages.hasNextPage && <LinkButton label="Show more" onPress={usages.loadNextPage} />}
      <CitationOptions
        label="Standard references"
        options={references}
        onSelect={onSelectReference}
      />
      {selectableCitations?.length === 0 && references.length === 0 && (
        <Text color="muted" className="py-6 text-center">
          {citations?.length
            ? 'This sheet already cites every matching work.'
            : 'No work matches. Add it as a new citation.'}
        </Text>
      )}
    </View>
  );
}
