import { NOW } from '@tracker/core/test';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { encodeInteger, FAKE_SENSORS } from '../../dev/fakes/sensor-devices';
import { advanceSeconds, TestRecorder } from './test-recorder';

const STEADY_KILOMETRE = { distanceM: 1000, durationSec: expect.closeTo(250, 0) };

let phone: TestRecorder;

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
  phone = new TestRecorder();
  phone.pairSensor('treadmill');
  phone.pairSensor('strap');
  phone.services.bluetooth.setEffort({ speedMps: 4 });
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function dropTreadmillFor(durationSec: number) {
  phone.services.bluetooth.setSensorOn('treadmill', false);
  await advanceSeconds(durationSec);
  phone.services.bluetooth.setSensorOn('treadmill', true);
}

describe('a dropout of the machine', () => {
  it('sets no false best effort', async () => {
    await phone.recordFor(100, { indoor: true });
    await dropTreadmillFor(40);
    await advanceSeconds(300);
    expect(phone.finishRecording().entry.bestEfforts).toEqual([STEADY_KILOMETRE]);
  });

  it('sets no false best effort when the machine sends no speed', async () => {
    vi.spyOn(FAKE_SENSORS.treadmill, 'encodePackets').mockImplementation(({ distanceM }) => [
      [0x05, 0x00, ...encodeInteger(distanceM, 3)],
    ]);
    await phone.recordFor(100, { indoor: true });
    await dropTreadmillFor(40);
    await advanceSeconds(300);
    expect(phone.finishRecording().entry.bestEfforts).toEqual([STEADY_KILOMETRE]);
  });

  it('adds no distance for a pause within it', async () => {
    await phone.recordFor(100, { indoor: true });
    await dropTreadmillFor(20);
    phone.recorder.pauseRecording();
    await dropTreadmillFor(120);
    phone.recorder.resumeRecording();
    await advanceSeconds(30);
    expect(phone.metrics.distanceM).toBeCloseTo(4 * 150, 0);
  });

  it('clears the speed after 10 s while another sensor sends packets', async () => {
    await phone.recordFor(30, { indoor: true });
    await dropTreadmillFor(11);
    expect(phone.metrics.speedMps).toBeNull();
  });
});

describe('a machine that counts in steps of 100 m', () => {
  beforeEach(() => {
    // The recording starts 10 m before a step.
    vi.spyOn(FAKE_SENSORS.treadmill, 'encodePackets').mockImplementation(({ distanceM, speedMps }) => {
      const totalDistanceM = 100 * Math.floor((distanceM + 90) / 100);
      return [[0x04, 0x00, ...encodeInteger(speedMps * 360, 2), ...encodeInteger(totalDistanceM, 3)]];
    });
  });

  it('sets no false best effort with its first step', async () => {
    await phone.recordFor(400, { indoor: true });
    expect(phone.finishRecording().entry.bestEfforts).toEqual([STEADY_KILOMETRE]);
  });

  it('keeps its speed between steps', async () => {
    await phone.recordFor(50, { indoor: true });
    expect(phone.metrics.speedMps).toBeCloseTo(4);
  });
});

it('leaves the wait before the start out of a best effort', async () => {
  phone.services.bluetooth.setEffort({ speedMps: 0 });
  await phone.recordFor(30, { indoor: true });
  phone.services.bluetooth.setEffort({ speedMps: 4 });
  await advanceSeconds(250);
  expect(phone.finishRecording().entry.bestEfforts).toEqual([STEADY_KILOMETRE]);
});
