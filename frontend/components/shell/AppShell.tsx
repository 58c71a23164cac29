import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { EmergencySheet } from '@/components/emergency/EmergencySheet';
import { colours } from '@/constants/colours';
import { coversScreen, useOverlays } from '@/stores/overlays';

import { Dialog } from './Dialog';
import { Toasts } from './Toasts';

/** What floats over every screen, lowest first. It is outside the router, so it outlives a crash. */
export function AppShell({ children }: { children: ReactNode }) {
  const isCovered = useOverlays(coversScreen);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <View aria-hidden={isCovered} style={styles.fill}>
          {children}
        </View>
        <Dialog />
        <EmergencyButton />
        <EmergencySheet />
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden', backgroundColor: colours.page },
});
