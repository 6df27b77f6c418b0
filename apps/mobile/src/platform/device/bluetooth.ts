import { Linking, Platform } from 'react-native';
import { BleManager, ScanMode, State, type BleRestoredState, type Device } from 'react-native-ble-plx';
import type { Bluetooth, BluetoothState, ScanListener } from '../bluetooth';
import type { Unsubscribe } from '../emitter';
import { deviceAppLifecycle } from './app-lifecycle';
import { BluetoothConnection, toGattUuid } from './bluetooth-connection';
import { hasBluetoothPermissions, requestBluetoothPermissions } from './bluetooth-permission';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

/**
 * iOS relaunches a terminated app for a Bluetooth event and returns its connections. Their monitors ended with the
 * process, so they are released, and the recovered recording connects the sensors that it needs.
 */
function releaseRestoredDevices(restoredState: BleRestoredState | null): void {
  for (const device of restoredState?.connectedPeripherals ?? [])
    device.cancelConnection().catch(() => undefined);
}

function subscribeToState(manager: BleManager, listener: (state: BluetoothState) => void): Unsubscribe {
  let isSubscribed = true;

  // Android's adapter state does not include the permissions.
  async function reportState(state: State): Promise<void> {
    const isDenied = state !== State.Unsupported && !(await hasBluetoothPermissions());
    if (isSubscribed) listener(isDenied ? 'denied' : BLUETOOTH_STATES[state]);
  }

  const refreshState = (): void => void manager.state().then(reportState);
  const stateSubscription = manager.onStateChange((state) => void reportState(state));
  // The user may return from granting the permissions in the system settings.
  const unsubscribeFromLifecycle = deviceAppLifecycle.subscribe(refreshState);
  void requestBluetoothPermissions().then(refreshState);
  return () => {
    isSubscribed = false;
    stateSubscription.remove();
    unsubscribeFromLifecycle();
  };
}

function scanForDevices(
  manager: BleManager,
  services: readonly number[],
  { onAdvertisement, onError }: ScanListener,
): Unsubscribe {
  let isScanning = true;

  function reportDevice(
    { id, localName, name }: Device,
    deviceServices: number[],
    rssiDbm: number | null,
  ): void {
    if (isScanning)
      onAdvertisement({ deviceId: id, name: localName ?? name, services: deviceServices, rssiDbm });
  }

  const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
  manager
    .startDeviceScan(services.map(toGattUuid), options, (_error, device) => {
      if (!device) {
        onError();
        return;
      }
      const advertisedServices = services.filter((service) =>
        device.serviceUUIDs?.includes(toGattUuid(service)),
      );
      reportDevice(device, advertisedServices, device.rssi);
    })
    .catch(onError);
  // A device that another app has connected no longer advertises, but iOS shares its connection.
  for (const service of services) {
    manager
      .connectedDevices([toGattUuid(service)])
      .then((devices) => devices.forEach((device) => reportDevice(device, [service], null)))
      .catch(onError);
  }
  return () => {
    isScanning = false;
    manager.stopDeviceScan().catch(() => undefined);
  };
}

export function createDeviceBluetooth(): Bluetooth {
  let manager: BleManager | null = null;

  // Creating the manager shows the iOS permission prompt, so it waits for the first use.
  function getManager(): BleManager {
    manager ??= new BleManager({
      restoreStateIdentifier: 'sensors',
      restoreStateFunction: releaseRestoredDevices,
    });
    return manager;
  }

  return {
    subscribeToState: (listener) => subscribeToState(getManager(), listener),
    scanForDevices: (services, listener) => scanForDevices(getManager(), services, listener),
    subscribeToDevice(deviceId, addresses, listener) {
      const connection = new BluetoothConnection(getManager(), deviceId, addresses, listener);
      return () => connection.close();
    },
    openSettings(state) {
      // iOS has no public link to its Bluetooth settings.
      if (Platform.OS === 'android' && state === 'off')
        void Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
      else void Linking.openSettings();
    },
  };
}
