import { Linking } from 'react-native';

export const dial = (number) => Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
