import { getCardioRecords, getYear, listLiftRecords, type RecordScope } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState, type ReactNode } from 'react';
import { useCatalog, useHasPulled, useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { ChipSelect } from '../../ui/chip';
import { Deferred } from '../../ui/deferred';
import type { Option } from '../../ui/option';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { CardioRecords } from '../cardio/cardio-records';
import { PhysiologyRecords } from '../score/physiology-records';
import { StartPrompt } from '../start/start-prompt';
import { LiftRecords } from './lift-records';

const EMPTY_TITLES: Record<RecordScope, string> = {
  alltime: 'No records yet',
  year: 'No records this year',
  current: 'No records in the last 12 weeks',
};

function NoRecords({ scope }: { scope: RecordScope }): ReactNode {
  const hasPulled = useHasPulled();
  if (!hasPulled) {
    return (
      <Skeleton>
        <SkeletonRows count={6} />
      </Skeleton>
    );
  }
  return (
    <StartPrompt
      icon={Trophy}
      title={EMPTY_TITLES[scope]}
      message="Finish a session and your best lifts and times appear here."
    />
  );
}

export function RecordsView(): ReactNode {
  const today = useToday();
  const history = useHistory();
  const { getExercise } = useCatalog();
  const [scope, setScope] = useState<RecordScope>('alltime');
  const liftRecords = useMemo(
    () => listLiftRecords(history, getExercise, scope, today),
    [history, getExercise, scope, today],
  );
  const hasRecords = liftRecords.length > 0 || getCardioRecords(history, scope, today).length > 0;
  const scopeOptions: Option<RecordScope>[] = [
    { value: 'alltime', label: 'All-time' },
    { value: 'year', label: getYear(today) },
    { value: 'current', label: 'Last 12 weeks' },
  ];
  return (
    <>
      <ChipSelect label="Period" options={scopeOptions} value={scope} onChange={setScope} />
      {!hasRecords && <NoRecords scope={scope} />}
      <LiftRecords records={liftRecords} />
      <CardioRecords scope={scope} />
      <Deferred>
        <PhysiologyRecords scope={scope} />
      </Deferred>
    </>
  );
}
