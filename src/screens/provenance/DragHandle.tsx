import type { ReactNode } from 'react';
import { Pressable, type AccessibilityActionEvent } from 'react-native';

import { Icon } from '@/components/ui/Icon';

const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

interface DragHandleProps {
  label: string;
  index: number;
  entryCount: number;
  onDragStart: () => void;
  /** Receives the moves of a screen reader, which cannot drag. */
  onMove: (targetIndex: number) => void;
}

export function DragHandle({
  label,
  index,
  entryCount,
  onDragStart,
  onMove,
}: DragHandleProps): ReactNode {
  const actions = [
    ...(index > 0 ? [MOVE_UP_ACTION] : []),
    ...(index < entryCount - 1 ? [MOVE_DOWN_ACTION] : []),
  ];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === MOVE_UP_ACTION.name) onMove(index - 1);
    if (nativeEvent.actionName === MOVE_DOWN_ACTION.name) onMove(index + 1);
  }

  return (
    <Pressable
      testID="drag-handle"
      role="button"
      aria-label={label}
      accessibilityHint={`Number ${index + 1} of ${entryCount}`}
      accessibilityActions={actions}
      onAccessibilityAction={handleAction}
      onPressIn={onDragStart}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon name="reorder-three-outline" size={26} color="muted" />
    </Pressable>
  );
}
