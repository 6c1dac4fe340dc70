import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import Database from 'lucide-react-native/icons/database';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/shared/error-state';
import { createQueryClient, type Runtime, RuntimeContext } from '@/lib/hooks/runtime';
import { useAppLifecycle } from '@/lib/hooks/use-app-lifecycle';
import { useStartup } from '@/lib/hooks/use-startup';
import { ServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';

import { ScreenFrame } from './screen';

function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  useAppLifecycle(runtime);
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

function StartupGate({ children }: PropsWithChildren): ReactElement {
  const startup = useStartup();
  const isLoading = startup.status === 'loading';
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (startup.status === 'ready') {
    return <RuntimeProvider runtime={startup.runtime}>{children}</RuntimeProvider>;
  }
  return (
    <ScreenFrame>
      {startup.status === 'failed' && (
        <ErrorState
          kind={startup.isDataNewer ? 'newer' : 'startup'}
          icon={Database}
          onRetry={startup.retry}
        />
      )}
    </ScreenFrame>
  );
}

/** Sits above the router, so the database and the running session outlive a route's render error. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <StartupGate>{children}</StartupGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
