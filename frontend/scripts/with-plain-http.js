const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// A release build for Android refuses http:// unless its manifest allows it. iOS allows it on the local network.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return manifest;
  });
