import { SECOND } from '@neeljyot/domain/dates';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isServerHealthy } from '@/lib/api/client';
import { isOffline, useConnection } from '@/stores/connection';

const PROBE_GAP = 3 * SECOND;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

function probeAfter(wait: number) {
  clearTimeout(nextProbe);
  if (useConnection.getState().serverAnswers) return;
  nextProbe = setTimeout(() => {
    void isServerHealthy().then((serverAnswers) => useConnection.setState({ serverAnswers }));
  }, wait);
}

/** Keeps the offline banner true, and refreshes the screen when the network or the user returns. */
export function watchConnectivity(): void {
  // NetInfo's own probe asks a Google address. Only our server's answer matters here.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    useConnection.setState({ hasNetwork: isConnected !== false });
    probeAfter(0);
  });
  useConnection.subscribe((connection) => {
    onlineManager.setOnline(!isOffline(connection));
    probeAfter(PROBE_GAP);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
