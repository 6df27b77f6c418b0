import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { IntroStep } from './intro-step';
import { PlanSteps } from './plan-steps';
import { ProgressStep } from './progress-step';
import { StepHeader } from './step-header';
import { UnitsStep } from './units-step';
import { useImportFile } from './use-import-file';

export function ImportScreen(): ReactNode {
  const { state, chooseFile, confirmUnits, editUnits, closeFile } = useImportFile();
  switch (state.step) {
    case 'intro':
      return <IntroStep onChooseFile={chooseFile} />;
    case 'reading':
      return (
        <ProgressStep
          title="Reading your file"
          detail={state.fileName}
          fraction={state.fraction}
          stopLabel="Cancel"
          onStop={closeFile}
        />
      );
    case 'units':
      return <UnitsStep {...state} onConfirm={(units) => confirmUnits(state, units)} onBack={closeFile} />;
    case 'preview':
      return (
        <PlanSteps
          parsedFile={state}
          onEditUnits={() => editUnits(state)}
          onChooseFile={chooseFile}
          onBack={closeFile}
        />
      );
    case 'error':
      return (
        <Screen
          header={<StepHeader title={state.fileName ?? undefined} onBack={closeFile} />}
          footer={
            <>
              <Button label="Choose another file" onPress={chooseFile} />
              <TextButton label="See how to export" onPress={closeFile} />
            </>
          }
        >
          <EmptyState icon={FileX} title="We can’t import this file" message={state.message} />
        </Screen>
      );
  }
}
