import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { COLORS } from '@/constants/theme';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { AttributionScreen } from '@/screens/attribution/AttributionScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CitationDetailScreen } from '@/screens/citationDetail/CitationDetailScreen';
import { CitationsLibraryScreen } from '@/screens/citationsLibrary/CitationsLibraryScreen';
import { ConditionGraderScreen } from '@/screens/conditionGrader/ConditionGraderScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { ItemDetailScreen } from '@/screens/itemDetail/ItemDetailScreen';
import { ItemEditorScreen } from '@/screens/itemEditor/ItemEditorScreen';
import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { ProvenanceScreen } from '@/screens/provenance/ProvenanceScreen';
import { RestoreScreen } from '@/screens/restore/RestoreScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SpreadsheetExportScreen } from '@/screens/spreadsheetExport/SpreadsheetExportScreen';
import { SpreadsheetImportScreen } from '@/screens/spreadsheetImport/SpreadsheetImportScreen';

import { ReminderTapHandler } from './ReminderTapHandler';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** With inline requires, `getComponent` defers the code of a screen until it is first opened. */
export function RootNavigator(): ReactNode {
  const animation = useReduceMotion() ? 'none' : 'default';
  return (
    <NavigationContainer>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          contentStyle: { backgroundColor: COLORS.background },
        }}
      >
        <Stack.Screen
          name="Dashboard"
          getComponent={() => DashboardScreen}
          layout={({ children }) => <ReminderTapHandler>{children}</ReminderTapHandler>}
        />
        <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
        <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
        <Stack.Screen name="ConditionGrader" getComponent={() => ConditionGraderScreen} />
        <Stack.Screen name="Attribution" getComponent={() => AttributionScreen} />
        <Stack.Screen name="Provenance" getComponent={() => ProvenanceScreen} />
        <Stack.Screen name="CitationsLibrary" getComponent={() => CitationsLibraryScreen} />
        <Stack.Screen name="CitationDetail" getComponent={() => CitationDetailScreen} />
        <Stack.Screen name="Overview" getComponent={() => OverviewScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
        <Stack.Screen name="SpreadsheetImport" getComponent={() => SpreadsheetImportScreen} />
        <Stack.Screen name="SpreadsheetExport" getComponent={() => SpreadsheetExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
