import { getYear, type RecordScope } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../platform/use-clock';
import { ChipSelect } from '../../ui/chip';
import type { Option } from '../../ui/option';
import { Screen, TabHeader } from '../../ui/screen';
import { LiftRecords } from '../records/lift-records';

export function ProgressScreen(): ReactNode {
  const today = useToday();
  const [scope, setScope] = useState<RecordScope>('alltime');
  const scopeOptions: Option<RecordScope>[] = [
    { value: 'alltime', label: 'All-time' },
    { value: 'year', label: getYear(today) },
    { value: 'current', label: 'Last 12 weeks' },
  ];
  return (
    <Screen header={<TabHeader title="Progress" />} gap={8}>
      <ChipSelect label="Period" options={scopeOptions} value={scope} onChange={setScope} />
      <LiftRecords scope={scope} />
    </Screen>
  );
}
