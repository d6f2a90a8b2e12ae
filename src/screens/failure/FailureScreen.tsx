import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CompassRose } from '@/components/ui/CompassRose';
import { Text } from '@/components/ui/Text';
import { usePageInsets } from '@/components/ui/usePageInsets';
import { getErrorMessage } from '@/domain/errors';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Depends on neither the database nor the navigator, since either can be the cause. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps): ReactNode {
  const insets = { ...usePageInsets(), paddingTop: useSafeAreaInsets().top };
  return (
    <ScrollView contentContainerStyle={{ ...insets, flexGrow: 1, justifyContent: 'center' }}>
      <Card>
        <View className="items-center gap-3 py-3">
          <CompassRose size={120} />
          <Text role="heading" variant="itemTitle" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {getErrorMessage(
              error,
              'Your records have not been changed. Try again, or close and reopen Platemark.',
            )}
          </Text>
        </View>
        <Button label="Retry" onPress={onRetry} />
      </Card>
    </ScrollView>
  );
}
