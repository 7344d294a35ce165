// Stand-ins for what only a phone has. Where a library ships its own, that one is used.
import { Dimensions } from 'react-native';
import { XMLHttpRequest } from './networking';

global.XMLHttpRequest = XMLHttpRequest;
global.FormData = require('react-native/Libraries/Network/FormData').default;
global.requestIdleCallback = (work) => setTimeout(work);
global.cancelIdleCallback = (request) => clearTimeout(request);

export const setFontScale = (fontScale) =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

// React Native's own stand-in has text at 200%.
setFontScale(1);

// What Hermes lacks is missing here too, for the libraries as well as for our own code.
['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].forEach(
  (name) => delete Intl[name],
);
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-crypto', () => require('./crypto'));
jest.mock('expo-image-manipulator', () => require('./pictures').manipulator);
jest.mock('expo-image-picker', () => require('./pictures').picker);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: jest.fn(async (name) => items.get(name) ?? null),
    setItemAsync: jest.fn(async (name, text) => void items.set(name, text)),
    deleteItemAsync: jest.fn(async (name) => void items.delete(name)),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, task) => tasks.set(name, task) };
});

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-linking', () => ({
  createURL: (path) => `housing:/${path}`,
  getLinkingURL: jest.fn(() => null),
  clearInitialURL() {},
}));

// Nothing is laid out under Jest, and a list with no height renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});
