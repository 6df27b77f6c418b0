import type { ExerciseMappings, ImportPlan, ParsedWorkoutCsv } from '@tracker/core';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../data/account/account-context';
import { createJsonValue } from '../../data/storage/json-storage';
import { useServices } from '../../platform/services-context';
import { yieldToUi } from '../../platform/yield-to-ui';
import { attemptSave } from '../../ui/toast';
import { createImportPlan, saveImportPlan } from './import-store';

export type Interruption = 'stopped' | 'writeFailed';

type PlanState = { plan: ImportPlan } & (
  | { status: 'preview'; interruption?: Interruption }
  | { status: 'saving'; savedCount: number }
  | { status: 'done' }
);

interface ImportPlanControls {
  state: PlanState;
  /** A null `exerciseId` keeps the name as a custom exercise. */
  mapExercise: (key: string, exerciseId: string | null) => void;
  startImport: () => void;
  stopImport: () => void;
}

export function useImportPlan(parsed: ParsedWorkoutCsv): ImportPlanControls {
  const services = useServices();
  const { documents, storage } = useAccount().store;
  // Stored, so that a later export continues the same exercise histories.
  const mappings = createJsonValue<ExerciseMappings>(storage.deviceState, 'importMappings');
  const createPlan = (): ImportPlan =>
    createImportPlan(documents, parsed, mappings.get() ?? {}, services.clock);
  // Identifies the import across interruptions.
  const [importedAt] = useState(() => services.clock.getNow());
  const [state, setState] = useState<PlanState>(() => ({ status: 'preview', plan: createPlan() }));
  const importControllerRef = useRef<AbortController>(null);
  useEffect(() => () => importControllerRef.current?.abort(), []);

  async function runImport(): Promise<void> {
    if (importControllerRef.current) return;
    // Sync may have delivered some of these workouts since the preview.
    const plan = createPlan();
    if (plan.drafts.length === 0) {
      setState({ status: 'preview', plan });
      return;
    }
    importControllerRef.current = new AbortController();
    const { signal } = importControllerRef.current;

    async function showProgress(savedCount: number): Promise<void> {
      setState({ status: 'saving', plan, savedCount });
      await yieldToUi();
      signal.throwIfAborted();
    }

    try {
      await saveImportPlan(documents, plan, {
        importedAt,
        createId: services.createId,
        onProgress: showProgress,
      });
      setState({ status: 'done', plan });
      services.haptics.playEffect('success');
    } catch {
      setState({
        status: 'preview',
        plan: createPlan(),
        interruption: signal.aborted ? 'stopped' : 'writeFailed',
      });
    }
    importControllerRef.current = null;
  }

  return {
    state,
    mapExercise(key, exerciseId) {
      attemptSave(() => mappings.set({ ...mappings.get(), [key]: exerciseId }));
      setState({ status: 'preview', plan: createPlan() });
    },
    startImport: () => void runImport(),
    stopImport: () => importControllerRef.current?.abort(),
  };
}
