import {
  formatRecordValue,
  formatRelativeDate,
  formatSet,
  getRecordKind,
  joinQuantity,
  RECORD_SCOPE_LABELS,
  RECORD_SCOPES,
  type RecordScope,
} from '@tracker/core';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Divider, Row } from '../../../ui/layout';
import { Quantity } from '../../../ui/metric';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/theme/typography';
import { getScopeHeading, SCOPE_COLORS } from './scope-styles';
import type { ExerciseDetail } from './use-exercise-detail';

/** The window width, at 100% text size, that fits three values such as `117.0 kg` in `largeTitle`. */
const MIN_WIDTH_FOR_LARGE_VALUES = 375;

function RecordTile({ detail, scope }: { detail: ExerciseDetail; scope: RecordScope }): ReactNode {
  const { exercise, unit, today, records } = detail;
  const { best } = records[scope];
  const { width, fontScale } = useWindowDimensions();
  const valueVariant = width / fontScale >= MIN_WIDTH_FOR_LARGE_VALUES ? 'largeTitle' : 'title1';
  const heading = (
    <Text variant="overline" color={SCOPE_COLORS[scope]} style={styles.heading}>
      {getScopeHeading(scope, today)}
    </Text>
  );
  if (!best) {
    return (
      <Column accessible aria-label={`${RECORD_SCOPE_LABELS[scope]}: none`}>
        {heading}
        <Quantity value="—" variant={valueVariant} color="textTertiary" />
      </Column>
    );
  }
  const kind = getRecordKind(exercise);
  const quantity = formatRecordValue(best.value, kind, unit);
  const valueText = joinQuantity(quantity);
  const setText = formatSet(best.set, exercise.tracking, unit);
  const dateText = formatRelativeDate(best.localDate, today);
  return (
    <Pressable
      aria-label={`${RECORD_SCOPE_LABELS[scope]}: ${valueText}, ${dateText}`}
      onPress={() => router.push(`/session/${best.sessionId}`)}
    >
      {heading}
      <Quantity {...quantity} variant={valueVariant} />
      {setText !== valueText && <Text variant="footnote">{setText}</Text>}
      <Text variant="caption" color="textTertiary">
        {dateText}
      </Text>
    </Pressable>
  );
}

export function RecordTiles({ detail }: { detail: ExerciseDetail }): ReactNode {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Container gap={12} align="stretch">
      {RECORD_SCOPES.map((scope, index) => (
        <Fragment key={scope}>
          {index > 0 && <Divider isVertical={!isLargeText} />}
          <Column fill={!isLargeText}>
            <RecordTile detail={detail} scope={scope} />
          </Column>
        </Fragment>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: 4 } });
