import { countDraftRows, CSV_FORMAT_LABELS, formatCount, toLocalDate, type ImportPlan } from '@tracker/core';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useHasPulled } from '../../data/hooks';
import { Button } from '../../ui/button';
import { ListCard, ListRow } from '../../ui/list';
import { Screen, ScreenTitle } from '../../ui/screen';
import { ImportTotals } from './import-totals';
import { PreviewBanner } from './preview-banner';
import { SkippedRows } from './skipped-rows';
import { StepHeader } from './step-header';
import { UnmatchedExercises } from './unmatched-exercises';
import type { ParsedFile } from './use-import-file';
import type { Interruption } from './use-import-plan';

export interface FileProps {
  parsedFile: ParsedFile;
  onEditUnits: () => void;
  onChooseFile: () => void;
  onBack: () => void;
}

interface PreviewStepProps extends FileProps {
  plan: ImportPlan;
  interruption?: Interruption;
  onMap: (key: string, exerciseId: string | null) => void;
  onImport: () => void;
}

function PreviewTitle({ plan }: { plan: ImportPlan }): ReactNode {
  if (plan.drafts.length > 0) return <ScreenTitle title="Ready to import" />;
  if (plan.duplicateCount > 0) {
    return (
      <ScreenTitle title="You’re up to date">
        This file has no new workouts. Workouts that you deleted here stay deleted.
      </ScreenTitle>
    );
  }
  return (
    <ScreenTitle title="No workouts to import">
      {plan.skippedRows.length > 0
        ? 'Every row of this file was skipped.'
        : 'This file has its headings but no rows.'}
    </ScreenTitle>
  );
}

function FileFacts({ plan, parsedFile: { file, parsed, units }, onEditUnits }: PreviewStepProps): ReactNode {
  const { weight, distance } = parsed.unitlessSamples;
  const chosenUnits = [weight && units.weightUnit, distance && units.distanceUnit].filter(Boolean).join(', ');
  return (
    <ListCard>
      <ListRow
        icon={FileSpreadsheet}
        title={`${CSV_FORMAT_LABELS[plan.format]} export`}
        subtitle={file.name}
      />
      {chosenUnits !== '' && (
        <ListRow icon={Ruler} title="Units" value={chosenUnits} hasChevron onPress={onEditUnits} />
      )}
      {plan.duplicateCount > 0 && (
        <ListRow
          icon={CopyCheck}
          title={`${formatCount(plan.duplicateCount, 'workout')} already added`}
          subtitle="Not imported again"
        />
      )}
      {plan.skippedRows.length > 0 && <SkippedRows rows={plan.skippedRows} />}
    </ListCard>
  );
}

export function PreviewStep(props: PreviewStepProps): ReactNode {
  const { plan, interruption, onMap, onImport, onChooseFile, onBack } = props;
  const { drafts, exercisesByName, unmatchedExercises } = plan;
  const hasPulled = useHasPulled();
  const footer =
    drafts.length > 0 ? (
      <Button
        label={`Import ${formatCount(drafts.length, 'workout')}`}
        isDisabled={!hasPulled}
        onPress={onImport}
      />
    ) : (
      <Button label="Choose another file" onPress={onChooseFile} />
    );
  return (
    <Screen header={<StepHeader onBack={onBack} />} footer={footer}>
      <PreviewTitle plan={plan} />
      <PreviewBanner hasPulled={hasPulled} interruption={interruption} />
      {drafts.length > 0 && (
        <ImportTotals
          dates={drafts.map(({ startedAt, utcOffsetMin }) => toLocalDate(startedAt, utcOffsetMin))}
          setCount={countDraftRows(drafts)}
          exerciseCount={new Set(exercisesByName.values()).size}
        />
      )}
      <FileFacts {...props} />
      {unmatchedExercises.length > 0 && <UnmatchedExercises exercises={unmatchedExercises} onMap={onMap} />}
    </Screen>
  );
}
