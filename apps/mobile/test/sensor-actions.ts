import { FAKE_SENSORS, type FakeSensorId } from '../dev/fakes/sensor-devices';
import { getSensorHub } from '../src/features/sensors/use-sensor-hub';
import type { TestApp } from './test-app';

export function buildPairedSensor(id: FakeSensorId, lastSeenAt = Date.now()) {
  const { name, type } = FAKE_SENSORS[id];
  return { id, name, types: [type], lastSeenAt, wheelCircumferenceMm: null };
}

/** Remembers a fake sensor without the pairing screen. */
export function pairSensor(app: TestApp, id: FakeSensorId, lastSeenAt?: number) {
  getSensorHub(app.account.store, app.fakes).pairedSensors.addSensor(buildPairedSensor(id, lastSeenAt));
}
