import AsyncStorage from '@react-native-async-storage/async-storage';

const nothing = () => null;

/** The phone's key-value storage. When it is full or damaged, the app carries on from memory. */
export const storage = {
  getItem: (key: string) => AsyncStorage.getItem(key).catch(nothing),
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value).catch(nothing),
  removeItem: (key: string) => AsyncStorage.removeItem(key).catch(() => undefined),

  async removeWhere(isDoomed: (key: string) => boolean) {
    const keys = await AsyncStorage.getAllKeys().catch(() => []);
    await Promise.all(keys.filter(isDoomed).map(storage.removeItem));
  },
};
