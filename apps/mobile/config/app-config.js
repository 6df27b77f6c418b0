const { PERMISSION_TEXTS } = require('./permission-texts');
const { WIDGETS } = require('./widgets');
const { withSingleLocationPermission } = require('./with-single-location-permission');

const APP_ID = process.env.APP_ID ?? 'app.strengthtracker';
const ACCENT_COLOR = '#3FE8CB';

/** Health Connect grants only what the manifest declares; `health-store.android.ts` requests these. */
const HEALTH_CONNECT_PERMISSIONS = [
  'READ_DISTANCE',
  'READ_EXERCISE',
  'READ_HEALTH_DATA_HISTORY',
  'READ_HEART_RATE',
  'READ_HEART_RATE_VARIABILITY',
  'READ_RESTING_HEART_RATE',
  'READ_SLEEP',
  'WRITE_DISTANCE',
  'WRITE_EXERCISE',
].map((name) => `android.permission.health.${name}`);

/**
 * Returns the Expo config of the production and dev apps.
 * @param {string} appDirectory The path from the Expo project to `apps/mobile`.
 */
function createAppConfig(appDirectory) {
  const getAssetPath = (name) => `${appDirectory}/assets/${name}.png`;
  return {
    name: 'Strength Tracker',
    slug: 'strength-tracker',
    version: '1.0.0',
    scheme: 'strengthtracker',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon'),
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      // Spoken splits play while the screen is locked. The location and Bluetooth plugins add their own modes.
      infoPlist: { UIBackgroundModes: ['audio'] },
      // The end of a rest is announced during a Focus too.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      permissions: [
        // expo-task-manager schedules persisted jobs.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        // Without it, Android can delay the end of a rest by minutes.
        'android.permission.SCHEDULE_EXACT_ALARM',
        ...HEALTH_CONNECT_PERMISSIONS,
      ],
      // Expo's template requests these. The app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon'),
        monochromeImage: getAssetPath('adaptive-icon'),
        backgroundColor: ACCENT_COLOR,
      },
    },
    plugins: [
      'expo-router',
      'expo-apple-authentication',
      'expo-iap',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon'),
          imageWidth: 120,
          backgroundColor: '#F3F4F2',
          dark: { backgroundColor: '#0A0C0D' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.location,
          locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.location,
          locationAlwaysPermission: false,
          motionUsagePermission: PERMISSION_TEXTS.motion,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: getAssetPath('notification-icon'),
        },
      ],
      ['expo-sensors', { motionPermission: PERMISSION_TEXTS.motion }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
      withSingleLocationPermission,
      [
        'react-native-ble-plx',
        { modes: ['central'], neverForLocation: true, bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth },
      ],
      [
        'expo-speech-recognition',
        {
          microphonePermission: PERMISSION_TEXTS.microphone,
          speechRecognitionPermission: PERMISSION_TEXTS.speechRecognition,
        },
      ],
      [
        '@kingstinct/react-native-healthkit',
        {
          NSHealthShareUsageDescription: PERMISSION_TEXTS.healthRead,
          NSHealthUpdateUsageDescription: PERMISSION_TEXTS.healthWrite,
          background: false,
        },
      ],
      'react-native-health-connect',
      // Health Connect requires Android 8.
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      ['expo-notifications', { icon: getAssetPath('notification-icon'), color: ACCENT_COLOR }],
      [
        'expo-widgets',
        { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}`, widgets: WIDGETS },
      ],
      ['@bacons/apple-targets', { root: `${appDirectory}/targets` }],
    ],
  };
}

module.exports = { createAppConfig };
