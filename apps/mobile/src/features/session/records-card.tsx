import { formatCount, RECORD_SCOPE_LABELS, type BrokenRecord } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useLoadContext } from '../../data/hooks';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import { describeRecord } from '../records/describe-record';

function RecordTile({ record }: { record: BrokenRecord }): ReactNode {
  const { exercise, unit } = useLoadContext(record.exerciseId);
  const description = describeRecord(record, unit);
  return (
    <Column style={{ flexBasis: '45%', flexGrow: 1 }}>
      <Text variant="footnote">{exercise.name}</Text>
      <Quantity variant="largeTitle" value={description.value} unit={description.unit} />
      <Text variant="footnote" color="textSecondary">
        {description.name} · was {description.previousValue}
      </Text>
      {record.scope !== 'alltime' && (
        <Text variant="caption" color="record">
          {RECORD_SCOPE_LABELS[record.scope]}
        </Text>
      )}
    </Column>
  );
}

export function RecordsCard({ records }: { records: BrokenRecord[] }): ReactNode {
  if (records.length === 0) return null;
  const noun = records.every((record) => record.scope === 'alltime') ? 'all-time record' : 'record';
  return (
    <Card background="recordSubtle" gap={8}>
      <Row gap={8}>
        <Icon icon={Trophy} size={18} color="record" />
        <Text variant="bodyStrong" color="record">
          {formatCount(records.length, noun)}
        </Text>
      </Row>
      <Row gap={12} align="flex-start" wrap>
        {records.map((record) => (
          <RecordTile key={record.setId + record.kind} record={record} />
        ))}
      </Row>
    </Card>
  );
}
