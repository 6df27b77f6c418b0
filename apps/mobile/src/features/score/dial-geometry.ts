import { COMPONENT_MAX_POINTS, MAX_SCORE, SCORE_COMPONENTS, sum, type ScoreComponent } from '@tracker/core';

const GAP_RADIANS = (6.5 * Math.PI) / 180;
/** Fractions of the diameter. */
const ARC_THICKNESS = 0.09;
export const CORNER_RADIUS = 0.014;
export const FACE_RADIUS = 0.365;

/** Angles are in radians, clockwise from the top. */
export interface DialArc {
  component: ScoreComponent;
  startAngle: number;
  sweepAngle: number;
}

function getAngle(components: readonly ScoreComponent[]): number {
  return (2 * Math.PI * sum(components.map((component) => COMPONENT_MAX_POINTS[component]))) / MAX_SCORE;
}

/** The length of each arc is the weight of its component. */
export const DIAL_ARCS: readonly DialArc[] = SCORE_COMPONENTS.map((component, index) => ({
  component,
  startAngle: getAngle(SCORE_COMPONENTS.slice(0, index)) + GAP_RADIANS / 2,
  sweepAngle: getAngle([component]) - GAP_RADIANS,
}));

/** Returns the outline of the first `fraction` of `arc`, inset for the stroke that rounds its corners. */
export function getArcPath({ startAngle, sweepAngle }: DialArc, fraction: number, size: number): string {
  'worklet';
  const endAngle = startAngle + sweepAngle * fraction;
  const outerRadius = size * (0.5 - CORNER_RADIUS);
  const innerRadius = size * (0.5 - ARC_THICKNESS + CORNER_RADIUS);
  const getPoint = (radius: number, angle: number): string =>
    `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;
  return [
    `M ${getPoint(outerRadius, startAngle)}`,
    `A ${outerRadius} ${outerRadius} 0 0 1 ${getPoint(outerRadius, endAngle)}`,
    `L ${getPoint(innerRadius, endAngle)}`,
    `A ${innerRadius} ${innerRadius} 0 0 0 ${getPoint(innerRadius, startAngle)}`,
    'Z',
  ].join(' ');
}
