import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CompassRose } from '@/components/ui/CompassRose';
import { Screen, ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { FontsCard } from './FontsCard';
import { GradingCard } from './GradingCard';
import { PrivacyCard } from './PrivacyCard';

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <ScrollPage>
        <View className="items-center pb-2 pt-1">
          <CompassRose size={96} />
          <Text variant="display" className="pt-1">
            Platemark
          </Text>
          <Text variant="bodyItalic" className="text-center">
            A catalog for antique maps and prints
          </Text>
          <Text variant="secondary" color="text" selectable className="pt-1">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <PrivacyCard />
        <GradingCard />
        <FontsCard />
      </ScrollPage>
    </Screen>
  );
}
