import {
  formatRecordValue,
  formatRelativeDate,
  formatSet,
  getRecordKind,
  type LiftRecord,
} from '@tracker/core';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState, type ReactNode } from 'react';
import { useLoadContext } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { TextButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, DividedList, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { RECORD_KIND_LABELS } from './describe-record';

const COLLAPSED_ROW_COUNT = 6;

function LiftRecordRow({ record: { exerciseId, best } }: { record: LiftRecord }): ReactNode {
  const today = useToday();
  const context = useLoadContext(exerciseId);
  const isLargeText = useIsLargeText();
  const { exercise, unit } = context;
  const kind = getRecordKind(exercise);
  const isNew = best.localDate === today;
  const subtitle = (
    <>
      {kind === 'e1rm' ? formatSet(best.set, exercise.tracking, unit) : RECORD_KIND_LABELS[kind]}
      {' · '}
      {isNew ? (
        <Text variant="footnoteStrong" color="record">
          New today
        </Text>
      ) : (
        formatRelativeDate(best.localDate, today)
      )}
    </>
  );
  return (
    <ListRow
      leading={!isLargeText && <LoadGlyph kg={best.set.kg} context={context} />}
      title={exercise.name}
      subtitle={subtitle}
      trailing={
        <Quantity
          variant="title2"
          color={isNew ? 'record' : 'textPrimary'}
          {...formatRecordValue(best.value, kind, unit)}
        />
      }
      hasChevron
      onPress={() => router.push(`/exercise/${exerciseId}`)}
    />
  );
}

export function LiftRecords({ records }: { records: readonly LiftRecord[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) return null;
  return (
    <Column gap={4}>
      <Row gap={8}>
        <Icon icon={Dumbbell} color="accent" />
        <Text role="heading" variant="title3" fill>
          Lifts
        </Text>
        <Text variant="captionStrong" color="textTertiary" style={{ paddingRight: 30 }}>
          e1RM
        </Text>
      </Row>
      <DividedList>
        {(isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT)).map((record) => (
          <LiftRecordRow key={record.exerciseId} record={record} />
        ))}
        {records.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer lifts' : `Show all ${records.length} lifts`}
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </DividedList>
    </Column>
  );
}
