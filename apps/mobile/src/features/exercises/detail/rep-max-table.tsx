import { formatCount, formatWeight, RECORD_SCOPES, type Bests } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, DividedList, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useIsLargeText } from '../../../ui/theme/typography';
import { getScopeHeading } from './scope-styles';
import type { ExerciseDetail } from './use-exercise-detail';

const STANDARD_REP_COUNTS = [1, 3, 5, 10];

/** Returns the standard rep counts that have a record, and every count at which a record set was lifted. */
function listRepCounts({ repMaxes }: Bests): number[] {
  return repMaxes.flatMap((entry, index) => {
    const reps = index + 1;
    const isLastCountOfSet = entry?.set !== repMaxes[reps]?.set;
    return entry && (STANDARD_REP_COUNTS.includes(reps) || isLastCountOfSet) ? reps : [];
  });
}

/** With large text, the cells move below the title. */
function TableRow({
  title,
  label,
  children,
}: {
  title: ReactNode;
  label?: string;
  children: ReactNode;
}): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row accessible={label !== undefined} aria-label={label} justify="space-between" wrap style={styles.row}>
      {title}
      <Row style={{ width: isLargeText ? '100%' : '62%' }}>{children}</Row>
    </Row>
  );
}

function RepMaxRow({ detail, reps }: { detail: ExerciseDetail; reps: number }): ReactNode {
  const title = formatCount(reps, 'rep');
  const cells = RECORD_SCOPES.map((scope) => {
    const entry = detail.records[scope].repMaxes[reps - 1];
    return { scope, weight: entry ? formatWeight(entry.value, detail.unit) : null };
  });
  const spokenCells = cells.map(
    ({ scope, weight }) =>
      `${getScopeHeading(scope, detail.today)} ${weight === null ? 'none' : `${weight} ${detail.unit}`}`,
  );
  return (
    <TableRow title={<Text variant="bodyMedium">{title}</Text>} label={`${title}: ${spokenCells.join(', ')}`}>
      {cells.map(({ scope, weight }) => (
        <Text
          key={scope}
          fill
          align="right"
          variant="title3"
          color={scope === 'current' && weight !== null ? 'textPrimary' : 'textSecondary'}
        >
          {weight ?? '—'}
        </Text>
      ))}
    </TableRow>
  );
}

export function RepMaxTable({ detail }: { detail: ExerciseDetail }): ReactNode {
  const repCounts = listRepCounts(detail.records.alltime);
  if (repCounts.length === 0) return null;
  return (
    <Column>
      <TableRow
        title={
          <Text role="heading" variant="title3">
            Rep maxes
          </Text>
        }
      >
        {RECORD_SCOPES.map((scope) => (
          <Text
            key={scope}
            fill
            align="right"
            variant="overline"
            color="textTertiary"
            maxFontSizeMultiplier={1.6}
          >
            {getScopeHeading(scope, detail.today)}
          </Text>
        ))}
      </TableRow>
      <DividedList>
        {repCounts.map((reps) => (
          <RepMaxRow key={reps} detail={detail} reps={reps} />
        ))}
      </DividedList>
      {detail.exercise.liftsBodyweight && (
        <Text variant="footnote" color="textSecondary">
          Your bodyweight on the day,{' '}
          {detail.exercise.tracking === 'assisted' ? 'less the assistance' : 'plus any added weight'}.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 9 } });
