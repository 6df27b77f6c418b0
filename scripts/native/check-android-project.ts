import assert from 'node:assert/strict';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { assertIncludesAll } from './assert-includes';

const { Manifest, Scheme } = configPlugins.AndroidConfig;

/** Gradle merges in the permissions that libraries declare themselves, such as POST_NOTIFICATIONS. */
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'health.READ_DISTANCE',
  'health.READ_EXERCISE',
  'health.READ_HEALTH_DATA_HISTORY',
  'health.READ_HEART_RATE',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_SLEEP',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
].map((name) => `android.permission.${name}`);

/** Asserts the permissions and the link scheme of the generated manifest. */
export async function checkAndroidProject(appDirectory: string): Promise<void> {
  const document = await Manifest.readAndroidManifestAsync(
    join(appDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const { 'uses-permission': permissions = [], 'uses-permission-sdk-23': sdk23Permissions = [] } =
    document.manifest;
  const names = permissions.map(({ $ }) => $['android:name']);

  assertIncludesAll(names, [...PERMISSIONS, 'com.android.vending.BILLING'], 'the Android permissions');
  assert(
    !names.includes('android.permission.ACCESS_BACKGROUND_LOCATION'),
    'The manifest requests ACCESS_BACKGROUND_LOCATION',
  );
  assert.deepEqual(
    sdk23Permissions.map(({ $ }) => [$['android:name'], $['tools:node']]),
    [
      ['android.permission.ACCESS_COARSE_LOCATION', 'remove'],
      ['android.permission.ACCESS_FINE_LOCATION', 'remove'],
    ],
    'withSingleLocationPermission did not remove the duplicate location permissions',
  );
  assertIncludesAll(Scheme.getSchemesFromManifest(document), ['strengthtracker'], 'the Android link schemes');
}
