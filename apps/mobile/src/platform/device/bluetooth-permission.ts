import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, which prompts when the central manager is created. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

let pendingRequest: Promise<unknown> | null = null;

export async function hasBluetoothPermissions(): Promise<boolean> {
  await pendingRequest;
  const results = await Promise.all(listRuntimePermissions().map((name) => PermissionsAndroid.check(name)));
  return results.every(Boolean);
}

export async function requestBluetoothPermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  // Android denies a request that is made while another one's prompt is open.
  pendingRequest ??= PermissionsAndroid.requestMultiple(listRuntimePermissions())
    // Rejects when the app runs in the background without an activity; earlier grants still apply.
    .catch(() => undefined)
    .finally(() => (pendingRequest = null));
  await pendingRequest;
}
