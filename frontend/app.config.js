const BRAND = '#15803d';
const LANGUAGES = ['da', 'de', 'en', 'it', 'pl', 'ro'];
const permissionTexts = (language) => require(`../common/locales/${language}/permissions.json`);
const english = permissionTexts('en');

module.exports = {
  name: 'Tenant Housing',
  slug: 'tenant-housing',
  scheme: 'tenant-housing',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { baseUrl: '/app' },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: permissionTexts(language) }])),
  ios: {
    bundleIdentifier: 'com.tenanthousing.app',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'com.tenanthousing.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    // A backup would carry the outbox and the door code's ciphertext to a phone that lacks their key.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    './scripts/without-remote-push.js',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 96, backgroundColor: BRAND }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-image-picker',
      {
        cameraPermission: english.NSCameraUsageDescription,
        photosPermission: english.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
  ],
};
