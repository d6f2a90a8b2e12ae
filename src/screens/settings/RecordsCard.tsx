import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader, Divider } from '@/components/ui/Card';
import { NavigationRow } from '@/components/ui/ListRow';
import { describeLastBackup } from '@/domain/settings/lastBackup';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useSettings } from '@/hooks/useSettings';
import { useAppNavigation } from '@/navigation/routes';

export function RecordsCard(): ReactNode {
  const navigation = useAppNavigation();
  const { getCurrentTime } = useServiceContext();
  const { lastBackupAt } = useSettings();
  return (
    <Card>
      <CardHeader title="Your Records" icon="archive-outline" />
      <View className="-mb-2 gap-1.5">
        <View className="pb-1.5">
          <NavigationRow
            title="Back up everything"
            description={describeLastBackup(lastBackupAt, getCurrentTime())}
            onPress={() => navigation.navigate('Backup')}
          />
        </View>
        <Divider />
        <NavigationRow title="Restore a backup" onPress={() => navigation.navigate('Restore')} />
        <Divider />
        <NavigationRow
          title="Import a spreadsheet"
          onPress={() => navigation.navigate('SpreadsheetImport')}
        />
        <Divider />
        <NavigationRow
          title="Export a spreadsheet"
          onPress={() => navigation.navigate('SpreadsheetExport')}
        />
      </View>
    </Card>
  );
}
