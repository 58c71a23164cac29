import AsyncStorage from '@react-native-async-storage/async-storage';

/** The phone's key-value storage. When it is full or damaged, the app carries on from memory. */
export const storage = {
  keys: (): Promise<readonly string[]> => AsyncStorage.getAllKeys().catch(() => []),
  getItem: (key: string) => AsyncStorage.getItem(key).catch(() => null),
  removeItem: (key: string) => AsyncStorage.removeItem(key).catch(() => undefined),

  /** Says whether it was written. */
  setItem: (key: string, value: string) =>
    AsyncStorage.setItem(key, value).then(
      () => true,
      () => false,
    ),
};
