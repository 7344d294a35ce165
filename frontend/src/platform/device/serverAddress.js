import Constants from 'expo-constants';
import { storage } from '../storage/storage';

const KEY = 'serverAddress';

// During development, the computer that serves the bundle most likely runs the server too.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0];
const builtIn =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (developmentHost ? `http://${developmentHost}:3000` : '');

let chosen = null;

export const serverAddress = {
  isChangeable: true,
  get: () => chosen ?? builtIn,
  async restore() {
    chosen = await storage.get(KEY);
  },
  async change(address) {
    await storage.set(KEY, address);
    chosen = address;
  },
};
