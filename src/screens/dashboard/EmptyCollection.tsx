import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InterruptedRestoreNotice } from '@/components/backup/InterruptedRestoreNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { BlankChart } from '@/components/ui/CompassRose';
import { LinkButton } from '@/components/ui/LinkButton';
import { ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/routes';

import { DraftNotices } from './DraftNotices';

export function EmptyCollection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScrollPage>
      <Text variant="heading">0 items</Text>
      <InterruptedRestoreNotice />
      <DraftNotices />
      <View className="mt-6 w-full max-w-[440px] self-center">
        <Card>
          <View className="aspect-[7/5] w-full">
            <BlankChart />
          </View>
          <Text
            role="heading"
            variant="itemTitle"
            className="max-w-[256px] self-center text-center"
          >
            Your vault is empty — add your first sheet
          </Text>
          <Text color="muted" className="px-4 text-center">
            A title is enough to begin. Everything you record stays on this phone.
          </Text>
          <Button
            icon="add"
            label="Add a sheet"
            onPress={() => navigation.navigate('ItemEditor', {})}
          />
          <View className="-mb-1 flex-row flex-wrap justify-evenly gap-x-4">
            <LinkButton
              label="Import a spreadsheet"
              onPress={() => navigation.navigate('SpreadsheetImport')}
            />
            <LinkButton label="Restore a backup" onPress={() => navigation.navigate('Restore')} />
          </View>
        </Card>
      </View>
    </ScrollPage>
  );
}
