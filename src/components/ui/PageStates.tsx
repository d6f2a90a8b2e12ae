import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { ScrollPage } from './Screen';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <View className="items-center gap-2 pb-1 pt-3">
        <View className="mb-1 h-16 w-16 items-center justify-center rounded-full border border-outline bg-background">
          <Icon name={icon} size={28} color="heading" />
        </View>
        <Text role="heading" variant="cardTitle" className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The page that stands in while `query` has no data: loading, or failed with Retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (!query.isError) {
    return (
      <View className="flex-1 items-center justify-center p-8">
        <ActivityIndicator aria-label="Loading" size="large" color={COLORS.outline} />
      </View>
    );
  }
  return (
    <ScrollPage>
      <EmptyState
        icon="alert-circle-outline"
        title="Could not read your records"
        message="Nothing was changed. Try again."
      >
        <Button label="Retry" onPress={query.refetch} />
      </EmptyState>
    </ScrollPage>
  );
}
