import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RecordSection } from '@/domain/editor/editorDraft';
import type { RequiredField } from '@/domain/records/completeness';

export type RouteParams = {
  /** `reminderTapId` has a new value for each tap on a reminder. */
  Dashboard: { reminderTapId: string } | undefined;
  ItemDetail: { itemId: string };
  /** Without `itemId`, the editor creates an item. */
  ItemEditor: { itemId?: string; section?: RecordSection; focusedField?: RequiredField };
  ConditionGrader: { itemId: string };
  Attribution: { itemId: string };
  Provenance: { itemId: string; startsWithNewEntry?: boolean };
  CitationsLibrary: undefined;
  CitationDetail: { citationId: string };
  Overview: undefined;
  Settings: undefined;
  About: undefined;
  Backup: undefined;
  Restore: undefined;
  SpreadsheetImport: undefined;
  SpreadsheetExport: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
