import type { StoreApi } from 'zustand/vanilla';
import { FAKE_SENSOR_IDS, FAKE_SENSORS } from '../fakes/sensor-devices';
import type { FakeServices } from '../fakes/services';

export interface DevToggle {
  label: string;
  isOn: boolean;
  setOn: (isOn: boolean) => void;
}

/** Creates a toggle that switches a fake's `value` between `on` and `off`. */
function createToggle<TValue>(
  label: string,
  value: TValue,
  setValue: (value: TValue) => void,
  { on, off }: { on: NoInfer<TValue>; off: NoInfer<TValue> },
): DevToggle {
  return { label, isOn: value === on, setOn: (isOn) => setValue(isOn ? on : off) };
}

/** Creates a toggle that switches `key` of `store` between `on` and its initial value. */
function createStoreToggle<TState, TKey extends keyof TState>(
  label: string,
  store: StoreApi<TState>,
  key: TKey,
  on: TState[TKey],
): DevToggle {
  const setValue = (value: TState[TKey]): void => store.setState((state) => ({ ...state, [key]: value }));
  return createToggle(label, store.getState()[key], setValue, { on, off: store.getInitialState()[key] });
}

/** Returns the dev menu's toggles in their current state. */
export function listDevToggles({
  clock,
  locationTracker,
  notifications,
  speechRecognizer,
  healthStore,
  bluetooth,
}: FakeServices): DevToggle[] {
  return [
    createToggle('Run time 10× faster', clock.getSpeed(), clock.setSpeed, { on: 10, off: 1 }),
    createStoreToggle('Deny location', locationTracker.controls, 'permission', 'denied'),
    createStoreToggle('Approximate location', locationTracker.controls, 'permission', 'approximate'),
    createStoreToggle('Drop GPS signal', locationTracker.controls, 'hasSignal', false),
    createStoreToggle('Stand still outdoors', locationTracker.controls, 'speedMps', 0),
    createStoreToggle('Deny notifications', notifications.controls, 'permission', 'denied'),
    createStoreToggle('Deny microphone', speechRecognizer.controls, 'outcome', 'denied'),
    createStoreToggle('Fail speech recognition', speechRecognizer.controls, 'outcome', 'failed'),
    createStoreToggle('Deny health access', healthStore.controls, 'access', 'denied'),
    createStoreToggle('No health store', healthStore.controls, 'access', 'unavailable'),
    createToggle('Deny Bluetooth', bluetooth.getState(), bluetooth.setState, { on: 'denied', off: 'on' }),
    createToggle('Turn Bluetooth off', bluetooth.getState(), bluetooth.setState, { on: 'off', off: 'on' }),
    createToggle('No Bluetooth hardware', bluetooth.getState(), bluetooth.setState, {
      on: 'unsupported',
      off: 'on',
    }),
    createToggle('Fail Bluetooth scans', bluetooth.canScan(), bluetooth.setCanScan, { on: false, off: true }),
    ...FAKE_SENSOR_IDS.map((id) => ({
      label: `Drop ${FAKE_SENSORS[id].name}`,
      isOn: !bluetooth.isSensorOn(id),
      setOn: (isDropped: boolean) => bluetooth.setSensorOn(id, !isDropped),
    })),
  ];
}
