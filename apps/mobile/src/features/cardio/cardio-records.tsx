import {
  formatCardioResult,
  formatRelativeDate,
  getCardioRecords,
  getCardioResultLabel,
  getCardioTitle,
  getVenueLabel,
  joinQuantity,
  SPORT_LABELS,
  SPORT_RULES,
  sportSchema,
  type CardioResult,
  type RecordScope,
  type Sport,
} from '@tracker/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Icon } from '../../ui/icon';
import { Column, DividedList, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { Pressable } from '../../ui/pressable';
import { SPORT_ICONS } from '../../ui/sport-icons';
import { Text } from '../../ui/text';

const INDOOR_COLUMNS = [false, true];

function RecordCell({ record }: { record: CardioResult | undefined }): ReactNode {
  const today = useToday();
  if (!record) {
    return (
      <Text variant="title3" color="textTertiary" align="right" style={styles.column}>
        —
      </Text>
    );
  }
  const { id, localDate } = record.session;
  const quantity = formatCardioResult(record);
  const date = formatRelativeDate(localDate, today);
  return (
    <Pressable
      aria-label={`${getCardioTitle(record)} ${getCardioResultLabel(record)}: ${joinQuantity(quantity)}, ${date}`}
      onPress={() => router.push(`/session/${id}`)}
      style={[styles.column, styles.cell]}
    >
      <Quantity {...quantity} color={localDate === today ? 'record' : 'textPrimary'} />
      <Text variant="label" color="textTertiary">
        {date}
      </Text>
    </Pressable>
  );
}

function SportRecords({ sport, records }: { sport: Sport; records: CardioResult[] }): ReactNode {
  const distancesM = [null, ...SPORT_RULES[sport].effortDistancesM].filter((distanceM) =>
    records.some((record) => record.distanceM === distanceM),
  );
  if (distancesM.length === 0) return null;
  return (
    <Column gap={4} style={styles.sport}>
      <Row gap={8} wrap>
        <Icon icon={SPORT_ICONS[sport]} size={18} color="accent" />
        <Text role="heading" variant="title3" style={styles.title}>
          {SPORT_LABELS[sport]}
        </Text>
        {INDOOR_COLUMNS.map((indoor) => (
          <Text
            key={String(indoor)}
            variant="overline"
            color="textTertiary"
            align="right"
            style={styles.column}
          >
            {getVenueLabel({ sport, indoor })}
          </Text>
        ))}
      </Row>
      <DividedList>
        {distancesM.map((distanceM) => (
          <Row key={String(distanceM)} gap={8}>
            <Text variant="bodyMedium" fill>
              {getCardioResultLabel({ distanceM })}
            </Text>
            {INDOOR_COLUMNS.map((indoor) => (
              <RecordCell
                key={String(indoor)}
                record={records.find((record) => record.distanceM === distanceM && record.indoor === indoor)}
              />
            ))}
          </Row>
        ))}
      </DividedList>
    </Column>
  );
}

/** One table per sport that has a best effort in `scope`. */
export function CardioRecords({ scope }: { scope: RecordScope }): ReactNode {
  const records = getCardioRecords(useHistory(), scope, useToday());
  return sportSchema.options.map((sport) => (
    <SportRecords key={sport} sport={sport} records={records.filter((record) => record.sport === sport)} />
  ));
}

const styles = StyleSheet.create({
  sport: { paddingTop: 8 },
  title: { flexGrow: 1 },
  column: { minWidth: 84 },
  cell: { alignItems: 'flex-end', paddingVertical: 7 },
});
