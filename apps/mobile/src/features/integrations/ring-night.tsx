import { formatRelativeDate, type ProviderScore } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../platform/use-clock';
import { Column, Divider, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';
import { useReadinessEntries } from '../readiness/use-readiness-entries';

const RECENT_DAY_COUNT = 7;

function NightTile({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column accessible gap={4} style={styles.tile}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      <Row gap={4}>{children}</Row>
    </Column>
  );
}

function Reading({ value, unit }: { value: number | null; unit: string }): ReactNode {
  return value === null ? (
    <Quantity variant="title2" value="—" />
  ) : (
    <Quantity variant="title2" value={String(Math.round(value))} unit={unit} />
  );
}

function SleepReading({ hours }: { hours: number | null }): ReactNode {
  if (hours === null) return <Reading value={null} unit="h" />;
  const minutes = Math.round(hours * 60);
  return (
    <>
      <Reading value={Math.floor(minutes / 60)} unit="h" />
      <Reading value={minutes % 60} unit="min" />
    </>
  );
}

/** The ring's latest night, aligned with the title of the row above. */
export function RingNight({ score }: { score: ProviderScore | null }): ReactNode {
  const today = useToday();
  const night = useReadinessEntries(today, RECENT_DAY_COUNT)
    .filter(({ source }) => source === 'oura')
    .at(-1);
  if (!night) {
    return (
      <Text variant="footnote" color="textTertiary" style={styles.night}>
        Your nights appear here after you open the Oura app.
      </Text>
    );
  }
  return (
    <Column gap={8} style={styles.night}>
      <Row gap={12} wrap>
        <NightTile label="Sleep">
          <SleepReading hours={night.sleepHours} />
        </NightTile>
        <Divider isVertical />
        <NightTile label="Rest HR">
          <Reading value={night.restingHr} unit="bpm" />
        </NightTile>
        <Divider isVertical />
        <NightTile label="HRV">
          <Reading value={night.hrvRmssdMs} unit="ms" />
        </NightTile>
      </Row>
      <Text variant="caption" color="textTertiary">
        {formatRelativeDate(night.date, today)}
        {score?.date === night.date && ` · Oura’s own readiness score is ${score.score}`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ night: { paddingLeft: 52 }, tile: { flexGrow: 1 } });
