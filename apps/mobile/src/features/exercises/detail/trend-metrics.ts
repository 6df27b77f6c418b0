import {
  compareDates,
  convertFromKg,
  formatCount,
  formatDuration,
  formatInteger,
  getRecordKind,
  getRecordValue,
  getVolumeKg,
  isWorkingSet,
  roundToDecimals,
  sum,
  type Exercise,
  type LocalDate,
  type Performance,
  type RecordKind,
  type SetValues,
  type WeightUnit,
} from '@tracker/core';

/** A value in display units, and the set that produced it unless it is a session total. */
interface Measurement {
  value: number;
  set: SetValues | null;
}

/** One way to chart the sessions of an exercise. */
export interface TrendMetric {
  title: string;
  shortTitle: string;
  /** True for the measure that the exercise's records use. */
  isRecordMeasure: boolean;
  measurePerformance: (performance: Performance) => Measurement | null;
  /** Includes the unit. */
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
}

export interface TrendPoint extends Measurement {
  localDate: LocalDate;
}

type Formatters = Pick<TrendMetric, 'formatValue' | 'formatTick'>;

const REP_FORMATTERS: Formatters = {
  formatValue: (reps) => formatCount(reps, 'rep'),
  formatTick: formatInteger,
};
const DURATION_FORMATTERS: Formatters = { formatValue: formatDuration, formatTick: formatDuration };
const DISTANCE_FORMATTERS: Formatters = {
  formatValue: (metres) => `${formatInteger(metres)} m`,
  formatTick: formatInteger,
};

function formatDecimal(value: number): string {
  return String(roundToDecimals(value, 2));
}

function measureBestSet(
  sets: readonly SetValues[],
  getValue: (set: SetValues) => number,
): Measurement | null {
  let best: Measurement | null = null;
  for (const set of sets.filter(isWorkingSet)) {
    const value = getValue(set);
    if (value > (best?.value ?? 0)) best = { value, set };
  }
  return best;
}

function createRecordMetric(exercise: Exercise, unit: WeightUnit): TrendMetric {
  const kind = getRecordKind(exercise);
  const descriptions: Record<RecordKind, Formatters & Pick<TrendMetric, 'title' | 'shortTitle'>> = {
    e1rm: {
      title: 'Estimated 1RM',
      shortTitle: 'e1RM',
      formatValue: (weight) => `${weight.toFixed(1)} ${unit}`,
      formatTick: formatDecimal,
    },
    reps: { title: 'Most reps', shortTitle: 'Best set', ...REP_FORMATTERS },
    duration: { title: 'Longest time', shortTitle: 'Best set', ...DURATION_FORMATTERS },
    distance: { title: 'Longest distance', shortTitle: 'Best set', ...DISTANCE_FORMATTERS },
  };
  return {
    ...descriptions[kind],
    isRecordMeasure: true,
    measurePerformance: ({ session, topSets }) =>
      measureBestSet(topSets, (set) => {
        const value = getRecordValue(set, exercise, session.bodyweightKg) ?? 0;
        return kind === 'e1rm' ? convertFromKg(value, unit) : value;
      }),
  };
}

function createHeaviestMetric(unit: WeightUnit): TrendMetric {
  return {
    title: 'Heaviest set',
    shortTitle: 'Heaviest',
    isRecordMeasure: false,
    measurePerformance: ({ topSets }) =>
      measureBestSet(topSets, ({ kg, reps }) => (reps > 0 ? convertFromKg(kg, unit) : 0)),
    formatValue: (weight) => `${formatDecimal(weight)} ${unit}`,
    formatTick: formatDecimal,
  };
}

function createTotalMetric(
  title: string,
  formatters: Formatters,
  getValue: (set: SetValues) => number,
): TrendMetric {
  return {
    title,
    shortTitle: title,
    isRecordMeasure: false,
    ...formatters,
    measurePerformance({ sets }) {
      const value = sum(sets.filter(isWorkingSet).map(getValue));
      return value > 0 ? { value, set: null } : null;
    },
  };
}

/** Returns the metrics that suit the exercise's tracking type, with its record measure first. */
export function listTrendMetrics(exercise: Exercise, unit: WeightUnit): TrendMetric[] {
  const record = createRecordMetric(exercise, unit);
  const totalReps = createTotalMetric('Total reps', REP_FORMATTERS, (set) => set.reps);
  const volume = createTotalMetric(
    'Volume',
    { formatValue: (weight) => `${formatInteger(weight)} ${unit}`, formatTick: formatInteger },
    (set) => convertFromKg(getVolumeKg([set], exercise), unit),
  );
  const totalTime = createTotalMetric('Total time', DURATION_FORMATTERS, (set) => set.durationSec ?? 0);
  switch (exercise.tracking) {
    case 'weightReps':
      return [record, createHeaviestMetric(unit), volume, totalReps];
    case 'bodyweight':
      return [record, createHeaviestMetric(unit), totalReps];
    case 'assisted':
      return [record, totalReps];
    case 'duration':
      return [record, totalTime];
    case 'distanceDuration':
      return [
        record,
        createTotalMetric('Total distance', DISTANCE_FORMATTERS, (set) => set.distanceM ?? 0),
        totalTime,
      ];
  }
}

/** Returns one point per date with a value, oldest first. Of two sessions on one date, the higher counts. */
export function getTrendPoints(performances: readonly Performance[], metric: TrendMetric): TrendPoint[] {
  const pointsByDate = new Map<LocalDate, TrendPoint>();
  for (const performance of performances) {
    const { localDate } = performance.session;
    const measurement = metric.measurePerformance(performance);
    if (measurement && measurement.value > (pointsByDate.get(localDate)?.value ?? 0))
      pointsByDate.set(localDate, { ...measurement, localDate });
  }
  // After travel across time zones, a later session can have an earlier local date.
  return [...pointsByDate.values()].sort((a, b) => compareDates(a.localDate, b.localDate));
}
