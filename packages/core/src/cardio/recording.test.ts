import { describe, expect, it } from 'vitest';
import { findEffortsInTrack, Recording } from '..';

function listSeconds(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * 1000);
}

describe('Recording', () => {
  it('sets no false best effort when 30 s of fixes arrive late, one by one', () => {
    const recording = new Recording('run', 1000);
    const addFix = (t: number, receivedAt: number) => {
      recording.addMovement({ t, stepM: 4 });
      recording.advanceTo(receivedAt);
    };
    recording.resume(0);

    for (const t of listSeconds(1, 100)) addFix(t, t);
    for (const t of listSeconds(101, 129)) recording.advanceTo(t);
    for (const t of listSeconds(101, 400)) addFix(t, Math.max(t, 130_000));

    expect(findEffortsInTrack(recording.getTrack(), 'run')).toEqual([{ distanceM: 1000, durationSec: 250 }]);
  });
});
