import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/lib/ports';
import { queryClient } from '@/lib/query/client';
import { startUp } from '@/lib/start-up';
import { routes } from '@/routes';

/** The whole app, on the services that an entry point hands in. */
export function createApp(apiUrl: string, services: Services) {
  void SplashScreen.preventAutoHideAsync();
  const started = startUp(apiUrl, services);

  return function App() {
    const [isReady, setReady] = useState(false);
    useEffect(() => {
      void started.then(() => {
        setReady(true);
        SplashScreen.hide();
      });
    }, []);

    if (!isReady) return null;
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <AppShell>
            <ExpoRoot context={routes} />
          </AppShell>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
