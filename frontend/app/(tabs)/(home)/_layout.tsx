import { Stack } from 'expo-router';

import { useIsSignedIn } from '@/stores/session';

export const unstable_settings = { anchor: 'index' };

export default function HomeLayout() {
  const isSignedIn = useIsSignedIn();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="accounts" />
      </Stack.Protected>
    </Stack>
  );
}
