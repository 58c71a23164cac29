import type { Account } from '@neeljyot/domain/contracts/accounts';
import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { create } from 'zustand';

import { FirstLook } from '@/components/home/FirstLook';
import { AppShell } from '@/components/shell/AppShell';
import { Dispensable } from '@/components/shell/Dispensable';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/lib/ports';
import { queryClient } from '@/lib/query/client';
import { startUp } from '@/lib/start-up';
import { routes } from '@/routes';

const useLaunch = create(() => ({ cover: null as ReactNode, isReady: false }));

async function showDues(accounts: Account[]) {
  await new Promise<void>((goOn) => {
    const cover = (
      <Dispensable onLeftOut={goOn}>
        <FirstLook accounts={accounts} onDrawn={goOn} />
      </Dispensable>
    );
    useLaunch.setState({ cover });
  });
  SplashScreen.hide();
}

/** The router mounts this together with its first screen, so nothing blank shows in between. */
function Uncover({ children }: PropsWithChildren) {
  useEffect(() => {
    useLaunch.setState({ cover: null });
    SplashScreen.hide();
  }, []);
  return children;
}

function Screens({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AppShell>
          <ExpoRoot context={routes} wrapper={Uncover} />
        </AppShell>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** The whole app, on the services that an entry point hands in. */
export function createApp(apiUrl: string, services: Services) {
  void SplashScreen.preventAutoHideAsync();
  void startUp(apiUrl, services, showDues).then(() => useLaunch.setState({ isReady: true }));

  return function App() {
    const { cover, isReady } = useLaunch();
    return (
      <>
        {isReady && <Screens services={services} />}
        {cover}
      </>
    );
  };
}
