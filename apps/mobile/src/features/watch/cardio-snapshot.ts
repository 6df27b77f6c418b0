import { getCardioUnits, SECOND_MS, SPORT_LABELS, type WatchCardio, type WeightUnit } from '@tracker/core';
import type { LiveMetrics } from '../recorder/engine/live-metrics';
import { getLiveTiles, isTrackingLocation } from '../recorder/live-tiles';

/** Returns the time from which a running stopwatch shows the duration; undefined during a pause. */
export function getTimerStartedAt({ phase, updatedAt, durationSec }: LiveMetrics): number | undefined {
  return phase === 'recording' ? Math.round(updatedAt - durationSec * SECOND_MS) : undefined;
}

function getNotice(metrics: LiveMetrics): string | undefined {
  if (metrics.hasSaveFailed) return 'iPhone storage is full';
  if (metrics.activity.indoor) return undefined;
  if (!isTrackingLocation(metrics)) return 'Time only. Allow location on iPhone';
  if (metrics.gpsSignal !== 'searching') return undefined;
  // iOS gives no location to a recording that was started in the background until the app is opened.
  return metrics.position ? 'No GPS signal' : 'No GPS yet. Open the iPhone app';
}

export function createWatchCardio(
  sessionId: string,
  metrics: LiveMetrics,
  weightUnit: WeightUnit,
): WatchCardio {
  const { sport, indoor } = metrics.activity;
  const tiles = getLiveTiles(metrics, getCardioUnits(metrics.activity, weightUnit));
  const effortTile = sport === 'ride' && metrics.avgPowerW !== null ? tiles.power : tiles.pace;
  return {
    sessionId,
    title: SPORT_LABELS[sport],
    sport,
    indoor,
    timerStartedAt: getTimerStartedAt(metrics),
    duration: tiles.time.value,
    metrics: [tiles.distance, effortTile].map(({ value, unit = '' }) => ({ value, unit })),
    heartRate: tiles.heartRate.value,
    lapCount: metrics.laps.length,
    notice: getNotice(metrics),
  };
}
