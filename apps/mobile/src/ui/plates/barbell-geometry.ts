import { sum, type WeightUnit } from '@tracker/core';
import { getPlateStyle, sortHeaviestFirst, type PlateStyle } from './plate-styles';

export const VIEW_WIDTH = 393;
export const VIEW_HEIGHT = 222;
export const AXIS_Y = 104;
/** The width of an elliptical face as a fraction of its height. */
export const FACE_RATIO = 0.33;

// Positions along the bar, in bar units from its centre. Positive is nearer.
export const SHAFT_END = 512;
export const SLEEVE_START = 550;
export const SLEEVE_END = 905;
export const COLLAR_THICKNESS = 34;
const PLATE_GAP = 4;

export interface Span {
  from: number;
  to: number;
}

export interface PlateLayout extends Span {
  /** Stable while other plates are added. */
  key: string;
  weight: number;
  style: PlateStyle;
}

export function projectPosition(position: number): { x: number; scale: number } {
  const scale = 0.365 / (1 - position / 3900);
  return { x: 163 + 0.495 * position * scale, scale };
}

/** Positions `plates` on the near sleeve, heaviest innermost. They narrow when the sleeve fills. */
export function computePlateLayouts(plates: readonly number[], unit: WeightUnit): PlateLayout[] {
  const weights = sortHeaviestFirst(plates);
  const naturalLength = sum(weights.map((weight) => getPlateStyle(weight, unit).thickness + PLATE_GAP));
  const factor = Math.min(1, (SLEEVE_END - SLEEVE_START - 2 * COLLAR_THICKNESS) / naturalLength);
  let position = SLEEVE_START;
  return weights.map((weight, index) => {
    const style = getPlateStyle(weight, unit);
    const from = position;
    position += (style.thickness + PLATE_GAP) * factor;
    return {
      key: `${weight}-${index - weights.indexOf(weight)}`,
      weight,
      style,
      from,
      to: from + style.thickness * factor,
    };
  });
}

export function mirrorSpan({ from, to }: Span): Span {
  return { from: -to, to: -from };
}

/** Returns the SVG path of a cylinder's side. */
export function getCylinderPath({ from, to }: Span, radius: number): string {
  const far = projectPosition(from);
  const near = projectPosition(to);
  const farRadius = radius * far.scale;
  const nearRadius = radius * near.scale;
  return (
    `M${near.x} ${AXIS_Y - nearRadius}L${far.x} ${AXIS_Y - farRadius}` +
    `A${farRadius * FACE_RATIO} ${farRadius} 0 0 0 ${far.x} ${AXIS_Y + farRadius}L${near.x} ${AXIS_Y + nearRadius}Z`
  );
}

/** Returns the SVG path of the cross-hatching on one part of the shaft. */
export function getKnurlingPath({ from, to }: Span, radius: number): string {
  let path = '';
  for (let position = from; position < to; position += 14) {
    const { x, scale } = projectPosition(position);
    const top = AXIS_Y - radius * scale;
    const height = 2 * radius * scale;
    path += `M${x} ${top}l5 ${height}M${x + 5} ${top}l-5 ${height}`;
  }
  return path;
}
