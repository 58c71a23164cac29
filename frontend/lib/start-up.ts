import type { Account } from '@neeljyot/domain/contracts/accounts';
import { LANGUAGE_NAMES, pickLanguage } from '@neeljyot/domain/language';
import { randomUUID } from 'expo-crypto';
import { getLinkingURL, parse as parseLink } from 'expo-linking';
import { getLocales } from 'expo-localization';

import { restoreAccounts } from '@/hooks/accounts/use-accounts';
import { setApiUrl } from '@/lib/api/client';
import { watchConnectivity } from '@/lib/connectivity';
import { loadAllFonts, loadBasicFonts, loadFontsFor } from '@/lib/fonts';
import { startTranslations } from '@/lib/i18n';
import type { Services } from '@/lib/ports';
import { forgetAbsentUser, forgetUser } from '@/lib/private-data';
import { useApplications } from '@/stores/applications';
import { useDrafts } from '@/stores/drafts';
import { useOpenPayments } from '@/stores/open-payments';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

async function setUpNewPhone({ tokenStore }: Services) {
  // An iPhone's keychain outlives the app, so a token found on a first launch is someone else's.
  await tokenStore.write(null).catch(() => undefined);
  const language = pickLanguage(getLocales().map(({ languageTag }) => languageTag));
  usePreferences.setState({ deviceId: randomUUID(), language });
}

async function restoreToken({ tokenStore }: Services) {
  useSession.setState({ token: await tokenStore.read().catch(() => null) });
}

function watchSession({ tokenStore, files }: Services) {
  useSession.subscribe(({ token }, before) => {
    if (token === before.token) return;
    void tokenStore.write(token);
    if (before.token !== null) void forgetUser(files);
  });
}

function opensAtHome() {
  const link = getLinkingURL();
  return !link || !parseLink(link).path;
}

/**
 * Everything that the first screen needs. It touches no network, and never rejects.
 * Saved dues are shown on the way, so whatever they can do without belongs after them.
 */
export async function startUp(
  apiUrl: string,
  services: Services,
  showDues: (accounts: Account[]) => Promise<void>,
): Promise<void> {
  const basicFonts = loadBasicFonts();
  await usePreferences.persist.rehydrate();
  if (usePreferences.getState().deviceId === null) await setUpNewPhone(services);
  await Promise.all([restoreToken(services), startTranslations()]);

  const isSignedIn = useSession.getState().token !== null;
  const accounts = isSignedIn ? await restoreAccounts().catch(() => undefined) : undefined;
  if (accounts && opensAtHome()) {
    const letters = LANGUAGE_NAMES[usePreferences.getState().language] + JSON.stringify(accounts);
    await Promise.all([basicFonts, loadFontsFor(letters)]);
    await showDues(accounts);
  }

  const fonts = Promise.all([basicFonts, loadAllFonts()]);
  setApiUrl(apiUrl);
  watchConnectivity();
  await Promise.all(
    [useDrafts, useOpenPayments, useApplications].map(async ({ persist }) => persist.rehydrate()),
  );
  if (!isSignedIn) await forgetAbsentUser(services.files).catch(() => undefined);
  watchSession(services);
  await fonts;
}
