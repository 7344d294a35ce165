import { useLocales } from 'expo-localization';

/** The codes of the device's languages, the most preferred first. */
export const useDeviceLanguages = () => useLocales().map(({ languageCode }) => languageCode);
