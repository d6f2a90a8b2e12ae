import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CompassRose } from '@/components/ui/CompassRose';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/PageStates';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { useFilterCounts } from '@/hooks/useItemSearch';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { setDashboardSearchText, useDashboardStore } from '@/stores/dashboardStore';

import { EmptyCollection } from './EmptyCollection';
import { ItemList } from './ItemList';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const wordmark = (
    <View className="flex-row items-center gap-2 pl-2">
      <CompassRose size={36} />
      <Text
        role="heading"
        variant={isNarrow ? 'screenTitle' : 'display'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        Platemark
      </Text>
    </View>
  );
  const actions = (
    <>
      <IconButton
        icon="stats-chart-outline"
        label="Overview"
        onPress={() => navigation.navigate('Overview')}
      />
      <IconButton
        icon="library-outline"
        label="Citations Library"
        onPress={() => navigation.navigate('CitationsLibrary')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen title={wordmark} backButton="none" actions={actions}>
      <DashboardContent />
    </Screen>
  );
}

function DashboardContent(): ReactNode {
  const navigation = useAppNavigation();
  const countsQuery = useFilterCounts();
  if (!countsQuery.data) return <QueryFallback query={countsQuery} />;
  if (countsQuery.data.all === 0) return <EmptyCollection />;
  return (
    <>
      <DashboardSearch />
      <ItemList />
      <FloatingAddButton
        label="Add a sheet"
        onPress={() => navigation.navigate('ItemEditor', {})}
      />
    </>
  );
}

function DashboardSearch(): ReactNode {
  const searchText = useDashboardStore((state) => state.searchText);
  const { paddingHorizontal } = usePageInsets();
  return (
    <View style={{ paddingHorizontal }} className="pb-2 pt-4">
      <SearchField
        placeholder="Search titles, makers, places"
        value={searchText}
        onChangeText={setDashboardSearchText}
      />
    </View>
  );
}
