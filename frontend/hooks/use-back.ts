import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { coversScreen, useOverlays } from '@/stores/overlays';

/** After a reload or a link there is nothing behind the screen, so Back leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Gives Android's back button the meaning of the header's, for screens with steps. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        // The newest listener is asked first, and this one may be newer than a sheet's.
        if (coversScreen(useOverlays.getState())) return false;
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
