import { roundToDecimals } from '../math';
import { METRES_PER_UNIT, type DistanceUnit } from '../units';
import {
  findBest20MinPowerW,
  findEffortsInSplits,
  findEffortsInTotals,
  findEffortsInTrack,
} from './best-efforts';
import type { CardioEffort, CardioEntry } from './cardio-entry';
import { getElevationGainM } from './summarize-track';
import type { Track } from './track';
import { TrackTotals } from './track-totals';

/** Totals this close to the track's are the same totals, rounded for display or by another service. */
const TOTALS_TOLERANCE = 0.01;

function isCloseTo(value: number, expected: number): boolean {
  return Math.abs(value - expected) <= Math.max(1, expected * TOTALS_TOLERANCE);
}

function getTrackTotals({ sport }: CardioEntry, track: Track, unit: DistanceUnit): TrackTotals {
  const totals = new TrackTotals(sport, METRES_PER_UNIT[unit]);
  for (const segment of track) segment.forEach((sample, index) => totals.addSample(sample, index === 0));
  return totals;
}

function findEffortsWithoutTrack(entry: CardioEntry): CardioEffort[] {
  return entry.splits.length > 0
    ? findEffortsInSplits(entry.splits, entry.sport)
    : findEffortsInTotals(entry, entry.sport);
}

/**
 * Returns `entry` with splits and best efforts from the most detailed source: the distance samples of `track`,
 * else its own splits, else its totals. Averages, maxima and elevation gain that are null come from `track`.
 */
export function analyzeCardioEntry(entry: CardioEntry, unit: DistanceUnit, track: Track = []): CardioEntry {
  const totals = getTrackTotals(entry, track, unit);
  const gainM = entry.elevationGainM ?? getElevationGainM(track, 'altimeter');
  const analyzedEntry = {
    ...entry,
    elevationGainM: gainM === null ? null : roundToDecimals(gainM, 1),
    avgHr: entry.avgHr ?? totals.heartRate.getMean(),
    maxHr: entry.maxHr ?? totals.heartRate.max,
    avgPowerW: entry.avgPowerW ?? totals.power.getMean(),
    maxPowerW: entry.maxPowerW ?? totals.power.max,
    avgCadence: entry.avgCadence ?? totals.cadence.getMean(),
    best20MinPowerW: entry.best20MinPowerW ?? findBest20MinPowerW(track),
  };
  if (totals.distanceM === 0) return { ...analyzedEntry, bestEfforts: findEffortsWithoutTrack(entry) };
  return {
    ...analyzedEntry,
    movingSec: entry.movingSec ?? Math.min(entry.durationSec, Math.round(totals.movingSec)),
    splits: totals.getFinalSplits(),
    bestEfforts: findEffortsInTrack(track, entry.sport),
  };
}

/** Adds the best efforts that the totals of `entry` give, for distances that have none. */
export function addEffortsInTotals(entry: CardioEntry): CardioEntry {
  const addedEfforts = findEffortsInTotals(entry, entry.sport).filter(
    ({ distanceM }) => !entry.bestEfforts.some((effort) => effort.distanceM === distanceM),
  );
  return { ...entry, bestEfforts: [...entry.bestEfforts, ...addedEfforts] };
}

/**
 * Applies a correction by hand. New totals that contradict the recording replace its splits and best efforts,
 * because the wrong part of the recording is unknown. Restoring the recorded totals restores both from `track`.
 */
export function correctCardioEntry(
  entry: CardioEntry,
  changes: Partial<CardioEntry>,
  unit: DistanceUnit,
  track: Track = [],
): CardioEntry {
  const corrected = { ...entry, ...changes };
  if (corrected.distanceM === entry.distanceM && corrected.durationSec === entry.durationSec) {
    if (corrected.sport === entry.sport) return corrected;
    if (entry.splits.length > 0) return analyzeCardioEntry(corrected, unit, track);
  }
  const totals = getTrackTotals(corrected, track, unit);
  const matchesTrack =
    isCloseTo(corrected.distanceM, totals.distanceM) && isCloseTo(corrected.durationSec, totals.durationSec);
  const analyzedEntry = analyzeCardioEntry(
    { ...corrected, movingSec: null, splits: [] },
    unit,
    matchesTrack ? track : [],
  );
  // A track of 4.98 km that is corrected to 5 km has no 5 km window, but its totals are a 5 km effort.
  return addEffortsInTotals(analyzedEntry);
}
