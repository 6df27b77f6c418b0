import { roundToDecimals } from '../math';
import type { DistanceUnit } from '../units';
import { addEffortsInTotals, analyzeCardioEntry, correctCardioEntry } from './analyze-entry';
import { isPoolSwim, type CardioEntry } from './cardio-entry';
import type { Recording } from './recording';
import { isPossibleSpeed } from './sports';
import type { TrackSample } from './track';
import { createTrackChunks, type TrackChunk } from './track-chunk';

interface CompletionOptions {
  sessionId: string;
  /** The entry that the recording started with. */
  entry: CardioEntry;
  splitUnit: DistanceUnit;
  /** Replaces the measured distance. */
  typedDistanceM?: number;
}

function hasMeasurement({ distanceM, heartRateBpm, powerW, cadenceRpm }: TrackSample): boolean {
  return (distanceM ?? heartRateBpm ?? powerW ?? cadenceRpm) !== undefined;
}

/**
 * Lengths that are added at the end leave the counted laps' best efforts valid. They belong to the last lap,
 * unless it is too short for them.
 */
function addUncountedLengths(entry: CardioEntry, distanceM: number): CardioEntry {
  const laps = entry.laps.map((lap) => {
    const lapDistanceM = lap.distanceM + distanceM - entry.distanceM;
    const hasLengths = lap === entry.laps.at(-1) && isPossibleSpeed('swim', lapDistanceM, lap.durationSec);
    return hasLengths ? { ...lap, distanceM: lapDistanceM } : lap;
  });
  return addEffortsInTotals({ ...entry, distanceM, laps, splits: [], movingSec: null });
}

/** Returns the entry and the track documents of a finished recording. A time-only recording has no track. */
export function completeRecording(
  recording: Recording,
  { sessionId, entry, splitUnit, typedDistanceM }: CompletionOptions,
): { entry: CardioEntry; chunks: TrackChunk[] } {
  const { totals, elevationGainM } = recording;
  const track = recording.getTrack();
  const chunks = track.some((segment) => segment.some(hasMeasurement))
    ? createTrackChunks(sessionId, track)
    : [];
  const recordedEntry = analyzeCardioEntry(
    {
      ...entry,
      distanceM: roundToDecimals(totals.distanceM, 2),
      // Like the recorder's clock, the stored duration counts completed seconds.
      durationSec: Math.floor(recording.getDurationSec(recording.lastSampleAt)),
      elevationGainM,
      laps: totals.getFinalLaps(),
      trackChunkCount: chunks.length,
    },
    splitUnit,
    track,
  );
  const distanceM = typedDistanceM ?? recordedEntry.distanceM;
  if (isPoolSwim(entry) && recordedEntry.distanceM > 0 && distanceM > recordedEntry.distanceM)
    return { entry: addUncountedLengths(recordedEntry, distanceM), chunks };
  return { entry: correctCardioEntry(recordedEntry, { distanceM }, splitUnit, track), chunks };
}
