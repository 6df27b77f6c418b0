const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-ble-plx declares the location permissions again with a `maxSdkVersion`, which Google Play
 * rejects beside expo-location's. List this plugin before ble-plx's, because later plugins run first.
 */
function withSingleLocationPermission(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    config.modResults.manifest['uses-permission-sdk-23'] = ['COARSE', 'FINE'].map((accuracy) => ({
      $: { 'android:name': `android.permission.ACCESS_${accuracy}_LOCATION`, 'tools:node': 'remove' },
    }));
    return config;
  });
}

module.exports = { withSingleLocationPermission };
