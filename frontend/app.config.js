const BRAND = '#15803d';
const LANGUAGES = ['da', 'de', 'en', 'it', 'pl', 'ro'];
const permissionTexts = (language) => require(`../common/locales/${language}/permissions.json`);
const english = permissionTexts('en');

const APP_ID = process.env.APP_ID ?? 'com.tenanthousing.app';
const server = process.env.EXPO_PUBLIC_SERVER_URL && new URL(process.env.EXPO_PUBLIC_SERVER_URL);
// The links in mail open the app, once the server's domain vouches for it.
const linkHosts = server?.protocol === 'https:' ? [server.hostname] : [];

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
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    ...(linkHosts.length > 0 && { associatedDomains: linkHosts.map((host) => `applinks:${host}`) }),
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: english.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/app' }],
    })),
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
    ...(server?.protocol === 'http:' ? ['./scripts/with-plain-http.js'] : []),
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
