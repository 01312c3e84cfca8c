const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** On an Arabic or Hebrew phone React Native swaps left and right, which would mirror the pins over the map. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:supportsRtl'] = 'false';
    return manifest;
  });
