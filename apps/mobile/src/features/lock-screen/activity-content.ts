import {
  findNextSet,
  formatSetPosition,
  formatTimeOfDay,
  getCardioTitle,
  getCardioUnits,
  isBlankSet,
  METRES_PER_UNIT,
  MINUTE_MS,
  SECOND_MS,
  type RestTimer,
  type Session,
  type WeightUnit,
} from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { getLoadContext } from '../../data/store/selectors';
import type { Clock } from '../../platform/clock';
import type { CardioActivityContent, StrengthActivityContent } from '../../platform/live-activities';
import { formatFullSet } from '../logger/set-labels';
import type { LiveMetrics } from '../recorder/engine/live-metrics';
import { getLiveTiles } from '../recorder/live-tiles';
import { getTimerStartedAt } from '../watch/cardio-snapshot';
import { getPlateGlyphs } from '../watch/plate-glyphs';

type NextSetTexts = Pick<StrengthActivityContent, 'title' | 'nextSet' | 'position' | 'plates'>;

export function describeNextSet(session: Session, documents: DocumentStore): NextSetTexts | null {
  const location = findNextSet(session);
  if (!location) return null;
  const context = getLoadContext(documents, location.block.exerciseId);
  const plateLabels = getPlateGlyphs(location.set.kg, context).map(({ label }) => label);
  return {
    title: context.exercise.name,
    nextSet: isBlankSet(location.set) ? '' : formatFullSet(location.set, context),
    position: formatSetPosition(location),
    plates: plateLabels.length > 0 ? `Each side ${plateLabels.join(' + ')}` : '',
  };
}

/** Returns `9:43:05`. */
function formatTimeWithSeconds(timestamp: number, clock: Clock): string {
  const seconds = Math.floor((timestamp % MINUTE_MS) / SECOND_MS);
  return `${formatTimeOfDay(timestamp, clock.getUtcOffsetMin(timestamp))}:${String(seconds).padStart(2, '0')}`;
}

export function createStrengthContent(
  session: Session,
  restTimer: RestTimer | null,
  documents: DocumentStore,
  clock: Clock,
): StrengthActivityContent {
  const position = session.blocks.length === 0 ? 'Add your first exercise' : 'All sets logged';
  return {
    kind: 'strength',
    ...(describeNextSet(session, documents) ?? { title: session.title, nextSet: '', position, plates: '' }),
    startedAt: session.startedAt,
    rest: restTimer ? { ...restTimer, endTime: formatTimeWithSeconds(restTimer.endsAt, clock) } : undefined,
  };
}

export function createCardioContent(metrics: LiveMetrics, weightUnit: WeightUnit): CardioActivityContent {
  const units = getCardioUnits(metrics.activity, weightUnit);
  const { distance, time, pace, heartRate } = getLiveTiles(metrics, units);
  const splitCount = metrics.distanceM / METRES_PER_UNIT[units.split];
  const completedCount = Math.floor(splitCount);
  const split = {
    startLabel: `${completedCount} ${units.split}`,
    endLabel: `${completedCount + 1} ${units.split}`,
    fraction: splitCount - completedCount,
  };
  return {
    kind: 'cardio',
    title: getCardioTitle(metrics.activity),
    distance: distance.value,
    distanceUnit: distance.unit ?? '',
    timerStartedAt: getTimerStartedAt(metrics),
    duration: time.value,
    pace: pace.value,
    paceLabel: `${pace.label} ${pace.unit ?? ''}`,
    heartRate: metrics.heartRateBpm === undefined ? '' : `${heartRate.value} bpm`,
    split: metrics.distanceM > 0 ? split : undefined,
  };
}
