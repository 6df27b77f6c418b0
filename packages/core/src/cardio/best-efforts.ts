import { roundToDecimals } from '../math';
import { SECOND_MS } from '../time';
import type { CardioEffort } from './cardio-entry';
import { isPossibleSpeed, SPORT_RULES, type Sport } from './sports';
import type { Track } from './track';
import { ReadingTotals } from './track-totals';

const MAX_TOTAL_DISTANCE_RATIO = 1.02;
const POWER_WINDOW_SEC = 1200;
const MIN_POWER_COVERAGE = 0.95;

/** Cumulative distance and elapsed time, both non-decreasing. */
type Progress = readonly CardioEffort[];

/** Returns the shortest duration of the windows that end at an element; their starts are interpolated. */
function findFastestWindowSec(progress: Progress, windowM: number): number {
  let fastestSec = Infinity;
  let index = 0;
  for (const end of progress) {
    const startM = end.distanceM - windowM;
    while ((progress[index + 1]?.distanceM ?? Infinity) <= startM) index += 1;
    const before = progress[index];
    const after = progress[index + 1];
    if (!before || !after || startM < before.distanceM) continue;
    const fraction = (startM - before.distanceM) / (after.distanceM - before.distanceM);
    const startSec = before.durationSec + fraction * (after.durationSec - before.durationSec);
    fastestSec = Math.min(fastestSec, end.durationSec - startSec);
  }
  return fastestSec;
}

/** `getDurationSec` returns Infinity for a distance that has no effort. */
function listEfforts(sport: Sport, getDurationSec: (distanceM: number) => number): CardioEffort[] {
  return SPORT_RULES[sport].effortDistancesM
    .map((distanceM) => ({ distanceM, durationSec: roundToDecimals(getDurationSec(distanceM), 1) }))
    .filter(
      ({ distanceM, durationSec }) =>
        Number.isFinite(durationSec) && isPossibleSpeed(sport, distanceM, durationSec),
    );
}

function findEffortsInProgress(progress: Progress, sport: Sport): CardioEffort[] {
  // A window that starts at an element is a window of the mirrored series that ends at it.
  const mirrored = progress
    .map(({ distanceM, durationSec }) => ({ distanceM: -distanceM, durationSec: -durationSec }))
    .reverse();
  return listEfforts(sport, (distanceM) =>
    Math.min(findFastestWindowSec(progress, distanceM), findFastestWindowSec(mirrored, distanceM)),
  );
}

/** Windows are measured in elapsed time, so a pause inside one counts against it. */
export function findEffortsInTrack(track: Track, sport: Sport): CardioEffort[] {
  const samples = track.flat();
  const startedAt = samples[0]?.t ?? 0;
  const progress = [{ distanceM: 0, durationSec: 0 }];
  let farthestM = 0;
  for (const { t, distanceM } of samples) {
    if (distanceM === undefined || distanceM < farthestM) continue;
    farthestM = distanceM;
    progress.push({ distanceM, durationSec: (t - startedAt) / SECOND_MS });
  }
  return findEffortsInProgress(progress, sport);
}

export function findEffortsInSplits(splits: readonly CardioEffort[], sport: Sport): CardioEffort[] {
  let total = { distanceM: 0, durationSec: 0 };
  const progress = [total];
  for (const { distanceM, durationSec } of splits) {
    total = { distanceM: total.distanceM + distanceM, durationSec: total.durationSec + durationSec };
    progress.push(total);
  }
  return findEffortsInProgress(progress, sport);
}

/** Accepts a total of 100–102% of an effort's distance, and prorates its duration. */
export function findEffortsInTotals(total: CardioEffort, sport: Sport): CardioEffort[] {
  return listEfforts(sport, (distanceM) => {
    const ratio = roundToDecimals(total.distanceM / distanceM, 6);
    return ratio >= 1 && ratio <= MAX_TOTAL_DISTANCE_RATIO ? total.durationSec / ratio : Infinity;
  });
}

/** Returns the best mean over 1,200 s of elapsed time, of which 95% must have readings. */
export function findBest20MinPowerW(track: Track): number | null {
  const power = new ReadingTotals();
  const prefixSums = track.flatMap((segment) =>
    segment.map(({ t, powerW }, index) => {
      power.addReading(powerW, (t - (segment[index - 1]?.t ?? t)) / SECOND_MS);
      return { t, energyJ: power.weightedSum, coveredSec: power.coveredSec };
    }),
  );
  let bestW: number | null = null;
  let index = 0;
  for (const end of prefixSums) {
    const startsAt = end.t - POWER_WINDOW_SEC * SECOND_MS;
    while ((prefixSums[index + 1]?.t ?? Infinity) <= startsAt) index += 1;
    const start = prefixSums[index];
    if (!start || start.t > startsAt) continue;
    const coveredSec = end.coveredSec - start.coveredSec;
    if (coveredSec < MIN_POWER_COVERAGE * POWER_WINDOW_SEC) continue;
    bestW = Math.max(bestW ?? 0, Math.round((end.energyJ - start.energyJ) / coveredSec));
  }
  return bestW;
}
