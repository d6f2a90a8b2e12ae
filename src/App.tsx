import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/ui/DialogHost';
import { COLORS } from '@/constants/theme';
import { useLaunchCleanup } from '@/hooks/useLaunchCleanup';
import { useReminderStatus, useReminderSync } from '@/hooks/useReminder';
import { ServiceContextProvider } from '@/hooks/useServiceContext';
import { useSettings } from '@/hooks/useSettings';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppDependencies } from '@/platform/appDependencies';
import { ErrorBoundary } from '@/screens/failure/ErrorBoundary';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import type { Launch } from '@/services/launchCleanup';

SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const { state, retryStartup } = useStartup(dependencies);

  useEffect(() => {
    if (state.status !== 'loading') SplashScreen.hide();
  }, [state.status]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary>
            {state.status === 'failed' && (
              <FailureScreen
                title="Your vault could not be opened"
                error={state.error}
                onRetry={retryStartup}
              />
            )}
            {state.status === 'ready' && (
              <ServiceContextProvider value={state.app.context}>
                <QueryClientProvider client={state.app.queryClient}>
                  <DialogHost>
                    <RootNavigator />
                  </DialogHost>
                  <AppLifecycle launch={state.app.launch} />
                </QueryClientProvider>
              </ServiceContextProvider>
            )}
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Runs the hooks that last as long as the app. It has no children, so its updates render no screen. */
function AppLifecycle({ launch }: { launch: Launch }): null {
  useLaunchCleanup(launch);
  useReminderSync();
  // Keeps both queries observed, because a write removes every query that has no observer.
  useSettings();
  useReminderStatus();
  return null;
}
