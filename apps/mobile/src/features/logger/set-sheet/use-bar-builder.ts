import {
  addPlate,
  convertToKg,
  getBarTotal,
  getDisplayWeight,
  getLoadedBar,
  type LoadContext,
  type LoadedBar,
} from '@tracker/core';
import { useState } from 'react';
import { useServices } from '../../../platform/services-context';
import type { SetDraft } from './use-set-draft';

const HEAVY_PLATE_KG = 20;

interface BarBuilderState {
  loadedBar: LoadedBar;
  /** False when the inventory cannot make the draft's weight. */
  isExact: boolean;
  /** The plate that was just refused. */
  refusedPlate: number | null;
  /** Returns false when the inventory has no such plate left. */
  tryAddPlate: (weight: number) => boolean;
  startFromBar: (bar: number) => void;
  undoChange: () => void;
}

/** Keeps the plates and the draft's weight in step: tapped plates set the weight, and a typed weight selects plates. */
export function useBarBuilder(draft: SetDraft, context: LoadContext): BarBuilderState {
  const { unit, inventory } = context;
  const { haptics } = useServices();
  const [builtBar, setBuiltBar] = useState<LoadedBar | null>(null);
  const [undoStack, setUndoStack] = useState<LoadedBar[]>([]);
  const [refusedPlate, setRefusedPlate] = useState<number | null>(null);
  const total = getDisplayWeight(draft.values.kg, unit);
  const loadedBar =
    builtBar && getBarTotal(builtBar) === total ? builtBar : getLoadedBar(draft.values.kg, context);

  function applyBar(nextBar: LoadedBar, nextUndoStack = [...undoStack, loadedBar]): void {
    setBuiltBar(nextBar);
    setUndoStack(nextUndoStack);
    setRefusedPlate(null);
    draft.changeValues({ kg: convertToKg(getBarTotal(nextBar), unit) });
  }

  return {
    loadedBar,
    isExact: getBarTotal(loadedBar) === total,
    refusedPlate,
    tryAddPlate(weight) {
      const nextBar = addPlate(loadedBar, weight, inventory);
      if (!nextBar) {
        haptics.playEffect('error');
        setRefusedPlate(weight);
        return false;
      }
      haptics.playEffect(convertToKg(weight, unit) >= HEAVY_PLATE_KG ? 'heavy' : 'light');
      applyBar(nextBar);
      return true;
    },
    startFromBar: (bar) => applyBar({ bar, plates: [] }),
    undoChange: () =>
      applyBar(
        undoStack.at(-1) ?? { ...loadedBar, plates: loadedBar.plates.slice(0, -1) },
        undoStack.slice(0, -1),
      ),
  };
}
