import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { buildOptions } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ITEM_SORTS, type ItemSort } from '@/domain/search/itemQuery';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

const SORT_LABELS: Record<ItemSort, string> = {
  recent: 'Recently added',
  title: 'Title',
  oldest: 'Oldest first',
  newest: 'Newest first',
  maker: 'Maker',
  grade: 'Best grade first',
};
const SORT_OPTIONS = buildOptions(ITEM_SORTS, (sort) => SORT_LABELS[sort]);

/** The sort and layout buttons. Both choices are stored in the settings. */
export function ListControls(): ReactNode {
  const { dashboardSort, dashboardLayout } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isChoosingSort, setIsChoosingSort] = useState(false);
  const sortLabel = SORT_LABELS[dashboardSort];

  return (
    <View className="-mr-2 flex-row items-center gap-1">
      <LinkButton
        icon="swap-vertical-outline"
        label={sortLabel}
        accessibilityLabel={`Sort: ${sortLabel}`}
        onPress={() => setIsChoosingSort(true)}
      />
      {dashboardLayout === 'list' ? (
        <IconButton
          icon="grid-outline"
          label="Show as gallery"
          color="primary"
          onPress={() => updateSettings({ dashboardLayout: 'gallery' })}
        />
      ) : (
        <IconButton
          icon="list-outline"
          label="Show as list"
          color="primary"
          onPress={() => updateSettings({ dashboardLayout: 'list' })}
        />
      )}
      {isChoosingSort && (
        <OptionSheet
          title="Sort By"
          options={SORT_OPTIONS}
          value={dashboardSort}
          onChange={(sort) => updateSettings({ dashboardSort: sort })}
          onClose={() => setIsChoosingSort(false)}
        />
      )}
    </View>
  );
}
