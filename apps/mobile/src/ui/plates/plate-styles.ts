import type { WeightUnit } from '@tracker/core';

/** `radius` and `thickness` are in bar units; the sleeves start 550 units from the bar's centre. */
export interface PlateStyle {
  color: string;
  labelColor: string;
  radius: number;
  thickness: number;
}

const LIGHT_LABEL = '#FFFFFF';
const DARK_LABEL = '#14171A';

export const MAX_PLATE_RADIUS = 207;

const SMALLEST_STYLE: PlateStyle = { color: '#B4BCC2', labelColor: DARK_LABEL, radius: 68, thickness: 28 };

/** Heaviest first. A style covers the plates from its weight up to the next style's. */
const STYLES: readonly (PlateStyle & Record<WeightUnit, number>)[] = [
  { kg: 25, lb: 55, color: '#D62F36', labelColor: LIGHT_LABEL, radius: MAX_PLATE_RADIUS, thickness: 72 },
  { kg: 20, lb: 45, color: '#2166DB', labelColor: LIGHT_LABEL, radius: 197, thickness: 62 },
  { kg: 15, lb: 35, color: '#F5C425', labelColor: DARK_LABEL, radius: 177, thickness: 57 },
  { kg: 10, lb: 25, color: '#17853F', labelColor: LIGHT_LABEL, radius: 149, thickness: 50 },
  { kg: 5, lb: 10, color: '#EEF0EE', labelColor: DARK_LABEL, radius: 112, thickness: 43 },
  { kg: 2.5, lb: 5, color: '#33393E', labelColor: LIGHT_LABEL, radius: 86, thickness: 36 },
];

export function getPlateStyle(weight: number, unit: WeightUnit): PlateStyle {
  return STYLES.find((style) => weight >= style[unit]) ?? SMALLEST_STYLE;
}

export function sortHeaviestFirst(plates: readonly number[]): number[] {
  return [...plates].sort((a, b) => b - a);
}

/** Mixes the `#RRGGBB` colour with white (`amount` up to 1) or black (down to −1). */
export function shadeColor(color: string, amount: number): string {
  const target = amount > 0 ? 255 : 0;
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
  return `rgb(${channels.map((channel) => Math.round(channel + (target - channel) * Math.abs(amount))).join(',')})`;
}
