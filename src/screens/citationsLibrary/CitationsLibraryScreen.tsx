import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CitationFormSheet } from '@/components/citations/CitationFormSheet';
import { Button } from '@/components/ui/Button';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { EmptyState, QueryFallback } from '@/components/ui/PageStates';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { usePageInsets } from '@/components/ui/usePageInsets';
import type { CitationContent } from '@/domain/citations/citationForm';
import { useAddCitation, useCitationUsages } from '@/hooks/useCitations';

import { CitationList } from './CitationList';

export function CitationsLibraryScreen(): ReactNode {
  const addCitation = useAddCitation();
  const [searchText, setSearchText] = useState('');
  const [isFormOpen, setIsFormOpen] = useState(false);

  async function handleSave(content: CitationContent): Promise<void> {
    await addCitation(content);
    // The search could hide the new citation.
    setSearchText('');
  }

  return (
    <Screen title="Citations Library">
      <LibraryContent
        searchText={searchText}
        onChangeSearchText={setSearchText}
        onAdd={() => setIsFormOpen(true)}
      />
      {isFormOpen && <CitationFormSheet onSave={handleSave} onClose={() => setIsFormOpen(false)} />}
    </Screen>
  );
}

interface LibraryContentProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onAdd: () => void;
}

function LibraryContent({ searchText, onChangeSearchText, onAdd }: LibraryContentProps): ReactNode {
  const unfilteredUsages = useCitationUsages('');
  const { paddingHorizontal } = usePageInsets();
  if (!unfilteredUsages.rows) return <QueryFallback query={unfilteredUsages} />;
  if (unfilteredUsages.rows.length === 0) {
    return (
      <ScrollPage>
        <EmptyState
          icon="library-outline"
          title="Your library is empty"
          message="Add a book or catalogue once, then cite it from any sheet."
        >
          <Button icon="add" label="Add a citation" onPress={onAdd} />
        </EmptyState>
      </ScrollPage>
    );
  }
  return (
    <>
      <View style={{ paddingHorizontal }} className="pb-1.5 pt-4">
        <SearchField
          placeholder="Search authors and works"
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </View>
      <CitationList searchText={searchText} onClearSearch={() => onChangeSearchText('')} />
      <FloatingAddButton label="Add a citation" onPress={onAdd} />
    </>
  );
}
