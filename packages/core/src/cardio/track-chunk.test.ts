import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createTrackChunks,
  joinTrackChunks,
  MAX_RECORDING_SEC,
  MAX_REQUEST_BYTES,
  validateDocument,
} from '..';
import { buildDocument, NOW } from '../../test/builders';

function buildSamples(count: number) {
  return Array.from({ length: count }, (_, second) => ({
    t: NOW + second * 1000,
    distanceM: second * 7.25,
    lat: -47.123456,
    lon: -122.123456,
    altM: 1234.5,
    cadenceRpm: 100,
    powerW: 250,
    ...(second % 7 !== 0 && { heartRateBpm: 150 }),
  }));
}

describe('track chunks', () => {
  it('restores segments and gaps across chunk boundaries', () => {
    const samples = buildSamples(4000);
    const track = [samples.slice(0, 10), samples.slice(10, 3700), samples.slice(3700)];
    expect(joinTrackChunks(createTrackChunks(randomUUID(), track))).toEqual(track);
  });

  it('creates documents that pass sync validation', () => {
    const [chunk] = createTrackChunks(randomUUID(), [[{ t: NOW + 0.5, powerW: 200 }, { t: NOW + 1000.25 }]]);
    expect(validateDocument(buildDocument('track', chunk!)).document?.body).toEqual(chunk);
  });

  it('keeps each chunk of a 48-hour track below a tenth of the request limit', () => {
    const chunks = createTrackChunks(randomUUID(), [buildSamples(MAX_RECORDING_SEC)]);
    expect(Math.max(...chunks.map((chunk) => JSON.stringify(chunk).length))).toBeLessThan(
      MAX_REQUEST_BYTES / 10,
    );
  });
});
