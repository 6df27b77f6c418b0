import {
  getBarTotal,
  getDisplayWeight,
  getLoadedBar,
  isPlateLoaded,
  type LoadContext,
  type PlateGlyph,
} from '@tracker/core';
import { getPlateStyle, MAX_PLATE_RADIUS, sortHeaviestFirst } from '../../ui/plates/plate-styles';

/** Returns the plates on one side, heaviest first; none when the exercise has no bar or no plates make `kg` exactly. */
export function getPlateGlyphs(kg: number, context: LoadContext): PlateGlyph[] {
  if (!isPlateLoaded(context.exercise)) return [];
  const loadedBar = getLoadedBar(kg, context);
  if (getBarTotal(loadedBar) !== getDisplayWeight(kg, context.unit)) return [];
  return sortHeaviestFirst(loadedBar.plates).map((weight) => {
    const { color, radius } = getPlateStyle(weight, context.unit);
    return { label: String(weight), color, scale: radius / MAX_PLATE_RADIUS };
  });
}
