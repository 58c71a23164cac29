import { Stack } from 'expo-router';

/** An account's screens for looking, which keep the tab bar. Those for doing are in (signed-in). */
export default function AccountsLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
