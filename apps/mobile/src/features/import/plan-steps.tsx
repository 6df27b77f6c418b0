import { formatCount, formatInteger } from '@tracker/core';
import type { ReactNode } from 'react';
import { PreviewStep, type FileProps } from './preview-step';
import { ProgressStep } from './progress-step';
import { ResultStep } from './result-step';
import { useImportPlan } from './use-import-plan';

/** The steps that follow reading a file: preview, progress and result. */
export function PlanSteps(props: FileProps): ReactNode {
  const { state, mapExercise, startImport, stopImport } = useImportPlan(props.parsedFile.parsed);
  const { plan } = state;
  switch (state.status) {
    case 'preview':
      return (
        <PreviewStep
          {...props}
          plan={plan}
          interruption={state.interruption}
          onMap={mapExercise}
          onImport={startImport}
        />
      );
    case 'saving':
      return (
        <ProgressStep
          title="Importing your history"
          detail={`${formatInteger(state.savedCount)} of ${formatCount(plan.drafts.length, 'workout')}`}
          fraction={state.savedCount / plan.drafts.length}
          stopLabel="Stop"
          onStop={stopImport}
        />
      );
    case 'done':
      return <ResultStep plan={plan} onUndone={props.onBack} />;
  }
}
