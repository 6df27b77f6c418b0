import { formatCount, RECORD_SCOPES, type BrokenRecord, type RecordScope } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useLoadContext } from '../../data/hooks';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { describeRecord } from '../records/describe-record';

const SCOPE_NOUNS: Record<RecordScope, [singular: string, plural: string]> = {
  alltime: ['all-time record', 'all-time records'],
  year: ['best this year', 'bests this year'],
  current: ['best in 12 weeks', 'bests in 12 weeks'],
};

function ExerciseRecords({
  exerciseId,
  records,
}: {
  exerciseId: string;
  records: BrokenRecord[];
}): ReactNode {
  const { exercise, unit } = useLoadContext(exerciseId);
  const isHalfWidth = !useIsLargeText() && records.length === 1;
  return (
    <Column style={{ flexGrow: 1, flexBasis: isHalfWidth ? '40%' : '100%' }}>
      <Text variant="footnoteStrong">{exercise.name}</Text>
      <Row gap={12} align="flex-start">
        {records.map((record) => {
          const description = describeRecord(record, unit);
          return (
            <Column key={record.kind} accessible fill>
              <Quantity variant="largeTitle" value={description.value} unit={description.unit} />
              <Text variant="footnote" color="textSecondary">
                {description.name} · was {description.previousValue}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

function ScopeRecords({ scope, records }: { scope: RecordScope; records: BrokenRecord[] }): ReactNode {
  if (records.length === 0) return null;
  const exerciseIds = [...new Set(records.map(({ exerciseId }) => exerciseId))];
  return (
    <Column gap={12}>
      <Row gap={8}>
        <Icon icon={Trophy} size={18} color="record" />
        <Text role="heading" variant="bodyStrong" color="record" fill>
          {formatCount(records.length, ...SCOPE_NOUNS[scope])}
        </Text>
      </Row>
      <Row gap={12} align="flex-start" wrap>
        {exerciseIds.map((id) => (
          <ExerciseRecords
            key={id}
            exerciseId={id}
            records={records.filter(({ exerciseId }) => exerciseId === id)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function RecordsCard({ records }: { records: BrokenRecord[] }): ReactNode {
  if (records.length === 0) return null;
  return (
    <Card background="recordSubtle" gap={20}>
      {RECORD_SCOPES.map((scope) => (
        <ScopeRecords
          key={scope}
          scope={scope}
          records={records.filter((record) => record.scope === scope)}
        />
      ))}
    </Card>
  );
}
