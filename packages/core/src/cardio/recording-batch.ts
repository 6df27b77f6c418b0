import type { TrackSample } from './track';

export type RecordingPhase = 'recording' | 'paused' | 'autoPaused';

export interface SampleFlags {
  startsSegment?: boolean;
  endsLap?: boolean;
}

/** What changed since the previous batch. Replaying all batches restores a recording. */
export interface RecordingBatch {
  samples: (TrackSample & SampleFlags)[];
  phase: RecordingPhase;
  elevationGainM: number | null;
}

/** Returns the batches of a recording that stopped at `endedAt`. */
export function truncateRecordingBatches(
  batches: readonly RecordingBatch[],
  endedAt: number,
): readonly RecordingBatch[] {
  const lastIndex = batches.findIndex(({ samples }) => samples.some(({ t }) => t > endedAt));
  const lastBatch = batches[lastIndex];
  if (!lastBatch) return batches;
  const samples = lastBatch.samples.filter(({ t }) => t <= endedAt);
  const isInPause = lastBatch.samples[samples.length]?.startsSegment;
  if (!isInPause) samples.push({ t: endedAt });
  return [...batches.slice(0, lastIndex), { ...lastBatch, samples }];
}
