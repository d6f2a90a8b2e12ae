import { AccessibilityInfo } from 'react-native';

import { moveProvenanceEntry } from '@/domain/provenance/provenanceUpdates';
import type { ProvenanceEntry } from '@/domain/records/types';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { showErrorToast } from '@/stores/toastStore';

/** The function resolves with false, after showing the cause, when the order cannot be stored. */
export function useMoveEntry(): (entry: ProvenanceEntry, targetIndex: number) => Promise<boolean> {
  const { applyUpdate } = useRecordEditor();
  return async (entry, targetIndex) => {
    try {
      await applyUpdate(moveProvenanceEntry(entry.id, targetIndex));
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    AccessibilityInfo.announceForAccessibility(`${entry.source} is now number ${targetIndex + 1}`);
    return true;
  };
}
