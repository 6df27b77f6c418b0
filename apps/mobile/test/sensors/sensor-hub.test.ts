import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeBluetooth } from '../../dev/fakes/bluetooth';
import { createDevClock } from '../../dev/fakes/clock';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import type { FakeSensorId } from '../../dev/fakes/sensor-devices';
import { SensorHub } from '../../src/features/sensors/sensor-hub';
import { buildPairedSensor } from '../sensor-actions';

const INDOOR_RUN = { sport: 'run', indoor: true } as const;

function createHub(...pairedIds: FakeSensorId[]) {
  const clock = createDevClock();
  const bluetooth = createFakeBluetooth(clock);
  bluetooth.setEffort({ heartRateBpm: 150, powerW: 200, cadencePerMin: 90, speedMps: 5, strokeRateSpm: 24 });
  const storage = createMemoryStorage()('device');
  const hub = new SensorHub(storage, { bluetooth, clock });
  for (const id of pairedIds) hub.pairedSensors.addSensor(buildPairedSensor(id));
  return { hub, bluetooth, clock, storage };
}

const advanceSeconds = (durationSec: number) => vi.advanceTimersByTimeAsync(durationSec * 1000);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('readings', () => {
  it.each([
    ['strap', { heartRateBpm: 150 }],
    ['powerMeter', { powerW: 200, cadencePerMin: expect.closeTo(90, 0) }],
    ['speedCadence', { speedMps: expect.closeTo(5, 1), distanceM: expect.closeTo(50, -1) }],
    ['bike', { powerW: 200, cadencePerMin: 90, speedMps: 5, distanceM: 50 }],
    ['treadmill', { speedMps: 5, distanceM: 50 }],
    ['rower', { strokeRateSpm: 24, powerW: 200, speedMps: 5, distanceM: 50 }],
    ['footPod', { cadencePerMin: 90, speedMps: 5, distanceM: 50 }],
  ] as const)('decodes 10 s of packets from %s', async (id, expected) => {
    const feed = createHub(id).hub.openFeed();
    await advanceSeconds(10);
    expect(feed.getReadings()).toMatchObject(expected);
  });

  it('scales speed by the wheel circumference', async () => {
    const { hub } = createHub('speedCadence');
    hub.pairedSensors.updateSensor('speedCadence', { wheelCircumferenceMm: 2105 * 1.2 });
    const feed = hub.openFeed();
    await advanceSeconds(3);
    expect(feed.getReadings().speedMps).toBeCloseTo(6, 1);
  });

  it('expires values while timers do not run', async () => {
    const feed = createHub('strap').hub.openFeed();
    await advanceSeconds(1);
    vi.setSystemTime(Date.now() + 11_000);
    expect(feed.getReadings().heartRateBpm).toBeNull();
  });

  it('keeps a sensor of another sport out of a feed while a second feed connects it', async () => {
    const { hub } = createHub('bike');
    const runFeed = hub.openFeed(INDOOR_RUN);
    hub.openFeed();
    await advanceSeconds(2);
    expect(runFeed.getReadings().distanceM).toBeNull();
  });

  it('delivers values when storage is full', async () => {
    const { hub, storage } = createHub('strap');
    vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    vi.spyOn(storage, 'set').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    const feed = hub.openFeed();
    await advanceSeconds(1);
    expect(feed.getReadings().heartRateBpm).toBe(150);
  });

  it('follows a clock that is sped up', async () => {
    const { hub, clock } = createHub('treadmill');
    clock.setSpeed(10);
    const feed = hub.openFeed();
    await advanceSeconds(6);
    expect(feed.getReadings().distanceM).toBe(300);
  });
});

describe('connections', () => {
  it('does not ask for Bluetooth when no paired sensor suits the activity', () => {
    const { hub, bluetooth } = createHub('bike');
    const subscribeToState = vi.spyOn(bluetooth, 'subscribeToState');
    hub.openFeed(INDOOR_RUN);
    expect(subscribeToState).not.toHaveBeenCalled();
  });

  it('connects a sensor that is paired during a recording', async () => {
    const { hub } = createHub();
    const feed = hub.openFeed(INDOOR_RUN);
    hub.pairedSensors.addSensor(buildPairedSensor('strap'));
    await advanceSeconds(1);
    expect(feed.listSensors()).toMatchObject([{ state: 'connected' }]);
  });

  it('reports a sensor that stops sending as lost', async () => {
    const { hub, bluetooth } = createHub('strap');
    const feed = hub.openFeed();
    await advanceSeconds(1);
    bluetooth.setSensorOn('strap', false);
    await advanceSeconds(11);
    expect(feed.listSensors()).toMatchObject([{ state: 'lost' }]);
  });

  it('reports a sensor that never answers as not found', async () => {
    const { hub, bluetooth } = createHub('strap');
    bluetooth.setSensorOn('strap', false);
    const feed = hub.openFeed();
    await advanceSeconds(11);
    expect(feed.listSensors()).toMatchObject([{ state: 'notFound' }]);
  });

  it('connects when Bluetooth is turned on', async () => {
    const { hub, bluetooth } = createHub('strap');
    bluetooth.setState('off');
    const feed = hub.openFeed();
    await advanceSeconds(20);
    bluetooth.setState('on');
    await advanceSeconds(1);
    expect(feed.getReadings().heartRateBpm).toBe(150);
  });

  it('keeps one connection while a second feed opens and closes', async () => {
    const { hub, bluetooth } = createHub('strap');
    const subscribeToDevice = vi.spyOn(bluetooth, 'subscribeToDevice');
    const feed = hub.openFeed(INDOOR_RUN);
    await advanceSeconds(1);
    hub.openFeed().close();
    await advanceSeconds(20);
    expect(feed.getReadings().heartRateBpm).toBe(150);
    expect(subscribeToDevice).toHaveBeenCalledOnce();
  });

  it('disconnects when the last feed closes', async () => {
    const feed = createHub('strap').hub.openFeed();
    await advanceSeconds(1);
    feed.close();
    expect(vi.getTimerCount()).toBe(0);
  });
});
