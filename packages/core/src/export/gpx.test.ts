import { describe, expect, it } from 'vitest';
import { buildSession, NOW } from '../../test/builders';
import type { Track } from '../cardio';
import type { Session } from '../sessions';
import { canExportGpx, generateGpx } from '.';

const POINT = { t: NOW, lat: 52.5, lon: -0.0000001 };

function exportGpx(track: Track, fields: Partial<Session> = {}) {
  return [...generateGpx(buildSession(fields), track)].join('');
}

describe('generateGpx', () => {
  it('writes the position, elevation, time and readings of a point', () => {
    expect(exportGpx([[{ ...POINT, altM: 34.25, heartRateBpm: 151, cadenceRpm: 88, powerW: 0 }]])).toContain(
      '<trkpt lat="52.5000000" lon="-0.0000001"><ele>34.3</ele><time>2026-10-22T09:00:00.000Z</time><extensions>' +
        '<gpxtpx:TrackPointExtension><gpxtpx:hr>151</gpxtpx:hr><gpxtpx:cad>88</gpxtpx:cad></gpxtpx:TrackPointExtension>' +
        '<gpxpx:PowerInWatts>0</gpxpx:PowerInWatts></extensions></trkpt>',
    );
  });

  it('starts a segment after each pause', () => {
    expect(exportGpx([[POINT], [POINT]]).match(/<trkseg>/g)).toHaveLength(2);
  });

  it('omits samples without a position', () => {
    expect(exportGpx([[POINT, { t: NOW, heartRateBpm: 150 }]]).match(/<trkpt/g)).toHaveLength(1);
  });

  it('keeps the title as text', () => {
    expect(exportGpx([[POINT]], { title: 'Hills & <sprints>\u0007 🏃' })).toContain(
      '<name>Hills &amp; &lt;sprints&gt; 🏃</name>',
    );
  });
});

describe('canExportGpx', () => {
  it('is false for an indoor track', () => {
    expect(canExportGpx([[{ t: NOW, distanceM: 10 }]])).toBe(false);
  });
});
