import { Linking } from 'react-native';

/** Opens this app's page in the phone's settings. Null where there is no such page. */
export const openSystemSettings = () => Linking.openSettings();
