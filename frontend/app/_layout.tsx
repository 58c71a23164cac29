import { Stack } from 'expo-router';

import { BackgroundWork } from '@/components/shell/BackgroundWork';
import { useIsSignedIn } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** A link into the app still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const isSignedIn = useIsSignedIn();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
          {/* Its result replaces it. Inside the group, that would replace every screen behind it. */}
          <Stack.Screen name="accounts/[customerNo]/pay" />
        </Stack.Protected>
      </Stack>
      <BackgroundWork />
    </>
  );
}
