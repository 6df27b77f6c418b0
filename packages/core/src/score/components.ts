import { sum } from '../math';

/** In the order of the dial, clockwise. */
export const SCORE_COMPONENTS = ['activity', 'aerobic', 'strength', 'recovery', 'wellness'] as const;
export type ScoreComponent = (typeof SCORE_COMPONENTS)[number];

/** Integers from 0 to 100, or null without enough data. */
export type ComponentValues = Record<ScoreComponent, number | null>;

export const MAX_SCORE = 1000;

export const COMPONENT_LABELS: Record<ScoreComponent, string> = {
  activity: 'Activity',
  aerobic: 'Aerobic',
  strength: 'Strength',
  recovery: 'Recovery',
  wellness: 'Wellness',
};

export const COMPONENT_MAX_POINTS: Record<ScoreComponent, number> = {
  activity: 200,
  aerobic: 250,
  strength: 250,
  recovery: 150,
  wellness: 150,
};

export const EMPTY_COMPONENT_VALUES: ComponentValues = {
  activity: null,
  aerobic: null,
  strength: null,
  recovery: null,
  wellness: null,
};

/** A null component adds no points, so new data never lowers the total. */
export function getScoreTotal(values: ComponentValues): number {
  return Math.round(
    sum(SCORE_COMPONENTS.map((component) => (values[component] ?? 0) * COMPONENT_MAX_POINTS[component])) /
      100,
  );
}

/**
 * Returns the whole points that `component` adds between two scores. The components change one at a time,
 * so their points sum to the change of the rounded total.
 */
export function getPointChange(
  component: ScoreComponent,
  previous: ComponentValues,
  current: ComponentValues,
): number {
  const values = { ...previous };
  for (const earlier of SCORE_COMPONENTS.slice(0, SCORE_COMPONENTS.indexOf(component))) {
    values[earlier] = current[earlier];
  }
  return getScoreTotal({ ...values, [component]: current[component] }) - getScoreTotal(values);
}

export function getComponentPoints(component: ScoreComponent, values: ComponentValues): number {
  return getPointChange(component, EMPTY_COMPONENT_VALUES, values);
}

/** Returns `Based on 2 of 5`, or null when every component has a value. */
export function describeScoreBasis(values: ComponentValues): string | null {
  const count = SCORE_COMPONENTS.filter((component) => values[component] !== null).length;
  return count === SCORE_COMPONENTS.length ? null : `Based on ${count} of ${SCORE_COMPONENTS.length}`;
}
