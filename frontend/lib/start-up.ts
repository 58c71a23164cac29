import Ionicons from '@expo/vector-icons/Ionicons';
import { randomUUID } from 'expo-crypto';
import { loadAsync as loadFonts } from 'expo-font';

import { FONT_FILES } from '@/constants/type';
import { setApiUrl } from '@/lib/api/client';
import { watchConnectivity } from '@/lib/connectivity';
import { startTranslations } from '@/lib/i18n';
import type { Services } from '@/lib/ports';
import { forgetAbsentUser, forgetUser } from '@/lib/private-data';
import { useApplications } from '@/stores/applications';
import { useDrafts } from '@/stores/drafts';
import { useOpenPayments } from '@/stores/open-payments';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

async function restoreSession({ tokenStore, files }: Services) {
  // An iPhone's keychain outlives the app, so a token found on a first launch is someone else's.
  const isFirstLaunch = usePreferences.getState().deviceId === null;
  if (isFirstLaunch) {
    await tokenStore.write(null).catch(() => undefined);
    usePreferences.setState({ deviceId: randomUUID() });
  }
  useSession.setState({ token: await tokenStore.read().catch(() => null) });
  if (useSession.getState().token === null) await forgetAbsentUser(files).catch(() => undefined);

  useSession.subscribe(({ token }, before) => {
    if (token === before.token) return;
    void tokenStore.write(token);
    if (before.token !== null) void forgetUser(files);
  });
}

/** Everything that the first screen needs. It touches no network, and never rejects. */
export async function startUp(apiUrl: string, services: Services): Promise<void> {
  setApiUrl(apiUrl);
  watchConnectivity();
  // The system's fonts are better than no app.
  const fonts = loadFonts({ ...FONT_FILES, ...Ionicons.font }).catch(() => undefined);
  await Promise.all(
    [usePreferences, useDrafts, useOpenPayments, useApplications].map(async ({ persist }) =>
      persist.rehydrate(),
    ),
  );
  await Promise.all([restoreSession(services), startTranslations(), fonts]);
}
