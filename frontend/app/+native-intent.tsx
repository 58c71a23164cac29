import type { NativeIntent } from 'expo-router';

import { isResultShown } from '@/stores/open-payments';

/**
 * Android hands the link that ends a payment to the router as well as to the browser session.
 * It is followed only where that payment's result is not already waiting, as after a restart.
 */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path }) => {
  const id = /^neeljyot:\/\/payments\/([\w-]+)/.exec(path)?.[1];
  return id !== undefined && isResultShown(id) ? null : path;
};
