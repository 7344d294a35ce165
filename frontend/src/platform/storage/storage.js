import AsyncStorage from '@react-native-async-storage/async-storage';

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Small JSON values by key. Android allows 2 MB for one and 6 MB for all, so photos are kept as files. */
export const storage = {
  get: async (key) => JSON.parse(await AsyncStorage.getItem(key)),
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),
  async entries(prefix) {
    const keys = await keysUnder(prefix);
    const rows = keys.length ? await AsyncStorage.multiGet(keys) : [];
    return rows.filter(([, json]) => json !== null).map(([key, json]) => [key, JSON.parse(json)]);
  },
  async removeAll(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
};

/** A phone keeps an app's data without being asked. */
export function askToKeepStorage() {}
