import {
  AEROBIC_METHOD_LABELS,
  formatRelativeDate,
  getPhysiologyBests,
  READINESS_SOURCE_LABELS,
  type BestReading,
  type LocalDate,
  type RecordScope,
} from '@tracker/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useToday } from '../../platform/use-clock';
import { Icon } from '../../ui/icon';
import { Column, DividedList, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import { useLifetimeScoreCalculator } from './use-score-calculator';

interface BestRowProps {
  title: string;
  origin: string;
  date: LocalDate;
  value: string;
  unit?: string;
}

function BestRow({ title, origin, date, value, unit }: BestRowProps): ReactNode {
  const today = useToday();
  return (
    <ListRow
      title={title}
      subtitle={`${origin} · ${formatRelativeDate(date, today)}`}
      trailing={
        <Quantity
          variant="title2"
          color={date === today ? 'record' : 'textPrimary'}
          value={value}
          unit={unit}
        />
      }
    />
  );
}

function ReadingRow({
  title,
  unit,
  reading,
}: {
  title: string;
  unit: string;
  reading: BestReading;
}): ReactNode {
  const { source, date, value } = reading;
  return (
    <BestRow
      title={title}
      origin={READINESS_SOURCE_LABELS[source]}
      date={date}
      value={value.toFixed(0)}
      unit={unit}
    />
  );
}

export function PhysiologyRecords({ scope }: { scope: RecordScope }): ReactNode {
  const today = useToday();
  // The tab stays mounted behind other screens, whose renders must not wait for a pass over every run.
  const calculator = useDeferredValue(useLifetimeScoreCalculator());
  const bests = useMemo(() => getPhysiologyBests(calculator, scope, today), [calculator, scope, today]);
  if (Object.values(bests).every((best) => best === null)) return null;

  const { vo2Max, restingHr, hrvRmssd, hrvSdnn } = bests;
  return (
    <Column gap={4} style={{ paddingTop: 8 }}>
      <Row gap={8}>
        <Icon icon={HeartPulse} color="accent" />
        <Text role="heading" variant="title3">
          Physiology
        </Text>
      </Row>
      <DividedList>
        {vo2Max && (
          <BestRow
            title="Estimated VO₂ max"
            origin={`From ${AEROBIC_METHOD_LABELS[vo2Max.method]}`}
            date={vo2Max.date}
            value={vo2Max.vo2Max.toFixed(1)}
          />
        )}
        {restingHr && <ReadingRow title="Lowest resting heart rate" unit="bpm" reading={restingHr} />}
        {hrvRmssd && <ReadingRow title="Highest HRV (RMSSD)" unit="ms" reading={hrvRmssd} />}
        {hrvSdnn && <ReadingRow title="Highest HRV (SDNN)" unit="ms" reading={hrvSdnn} />}
      </DividedList>
    </Column>
  );
}
