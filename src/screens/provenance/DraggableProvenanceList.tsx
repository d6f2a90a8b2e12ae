import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ProvenanceHeader } from '@/components/provenance/ProvenanceHeader';
import { ProvenanceRow } from '@/components/provenance/ProvenanceRow';
import { useMoveEntry } from '@/components/provenance/useMoveEntry';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { SHADOWS } from '@/constants/theme';
import type { ProvenanceEntry } from '@/domain/records/types';
import { useServiceContext } from '@/hooks/useServiceContext';

import { DragHandle } from './DragHandle';

/** The list's header, rows and footer each draw one segment of the Provenance card. */
const CARD_SEGMENT_CLASSES = 'border-x border-border bg-surface px-4';

/** While idle, the pan gesture of the list needs more distance than scrolling, or it blocks it. */
const ACTIVATION_DISTANCE = { dragging: 1, idle: 20 };

interface DraggableProvenanceListProps {
  storedEntries: ProvenanceEntry[];
  onAdd: () => void;
  onEdit: (entry: ProvenanceEntry) => void;
  /** The cards below the Provenance card. The list is the scroll container of the screen. */
  children: ReactNode;
}

export function DraggableProvenanceList({
  storedEntries,
  onAdd,
  onEdit,
  children,
}: DraggableProvenanceListProps): ReactNode {
  const { playHaptic } = useServiceContext();
  const insets = usePageInsets();
  const moveEntry = useMoveEntry();
  const [isDragging, setIsDragging] = useState(false);
  const [entries, setEntries] = useOptimisticEntries(storedEntries);

  function handleDragBegin(): void {
    setIsDragging(true);
    playHaptic('selection');
  }

  async function handleDragEnd({ data, from, to }: DragEndParams<ProvenanceEntry>): Promise<void> {
    setIsDragging(false);
    const movedEntry = data[to];
    if (from === to || !movedEntry) return;
    setEntries(data);
    if (!(await moveEntry(movedEntry, to))) setEntries(storedEntries);
  }

  function renderEntry({ item, drag, isActive }: RenderItemParams<ProvenanceEntry>): ReactNode {
    const index = entries.indexOf(item);
    return (
      <View style={isActive ? SHADOWS.floating : undefined} className={CARD_SEGMENT_CLASSES}>
        {/* The background of this segment covers the end of the line from the row above. */}
        {index > 0 && !isDragging && (
          <View className="absolute left-4 top-0 w-4 items-center">
            <View className="h-3 w-px bg-outline" />
          </View>
        )}
        <ProvenanceRow
          entry={item}
          isLast={isDragging || index === entries.length - 1}
          onPress={() => onEdit(item)}
        >
          {entries.length > 1 && (
            <DragHandle
              label={`Reorder ${item.source}`}
              index={index}
              entryCount={entries.length}
              onDragStart={drag}
              onMove={(targetIndex) => moveEntry(item, targetIndex)}
            />
          )}
        </ProvenanceRow>
      </View>
    );
  }

  function renderDropTarget(): ReactElement {
    return (
      <View
        style={{ marginHorizontal: insets.paddingHorizontal }}
        className="flex-1 border-x border-border bg-primary-subtle"
      />
    );
  }

  const header = (
    <View className={`rounded-t-card border-t pb-2 pt-4 ${CARD_SEGMENT_CLASSES}`}>
      <ProvenanceHeader hasEntries={entries.length > 0} onAdd={onAdd} />
    </View>
  );
  const footer = (
    <View className="gap-3">
      <View className={`h-4 rounded-b-card border-b ${CARD_SEGMENT_CLASSES}`} />
      {children}
    </View>
  );

  // The list cannot use the scroll view of FormPage. A scroll view reveals its focused field by
  // itself: on Android when it is resized, and on iOS with `automaticallyAdjustKeyboardInsets`.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      <DraggableFlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        renderPlaceholder={renderDropTarget}
        onDragBegin={handleDragBegin}
        onDragEnd={handleDragEnd}
        activationDistance={isDragging ? ACTIVATION_DISTANCE.dragging : ACTIVATION_DISTANCE.idle}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        containerStyle={{ flex: 1 }}
        contentContainerStyle={insets}
      />
    </KeyboardAvoidingView>
  );
}

/** State that can run ahead of a write, and that resets whenever `storedEntries` changes. */
function useOptimisticEntries(
  storedEntries: ProvenanceEntry[],
): [ProvenanceEntry[], (entries: ProvenanceEntry[]) => void] {
  const [state, setState] = useState({ storedEntries, entries: storedEntries });
  return [
    state.storedEntries === storedEntries ? state.entries : storedEntries,
    (entries) => setState({ storedEntries, entries }),
  ];
}
