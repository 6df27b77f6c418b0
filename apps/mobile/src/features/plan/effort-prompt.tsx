import {
  findSetToRate,
  isLogged,
  isWorkingSet,
  TOO_EASY_RPE,
  TOO_HARD_RPE,
  type ExerciseBlock,
} from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, TextButton } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { useSelectionFeedback } from '../../ui/selection-feedback';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';
import type { SessionEditor } from '../logger/session-editor';

/** A skippable one-tap RPE, offered after an exercise's last set and after every set while it calibrates. */
export function EffortPrompt({ block, editor }: { block: ExerciseBlock; editor: SessionEditor }): ReactNode {
  const playFeedback = useSelectionFeedback();
  const [skippedSetId, setSkippedSetId] = useState<string | null>(null);
  const set = findSetToRate(block);
  if (!set || set.id === skippedSetId) return null;

  const { id: setId, targetRpe } = set;
  const hasPendingSets = !block.sets.filter(isWorkingSet).every(isLogged);
  const ratings = [
    { label: 'Too easy', rpe: TOO_EASY_RPE },
    { label: 'About right', rpe: targetRpe },
    { label: 'Too hard', rpe: TOO_HARD_RPE },
  ];

  function rateSet(rpe: number | null): void {
    playFeedback();
    editor.updateSet(setId, { rpe });
  }

  return (
    <Card aria-live="polite" gap={6} style={styles.card}>
      <Row gap={8}>
        <Column fill>
          <Text variant="bodyStrong">{block.isCalibrating ? 'How was that set?' : 'How did that feel?'}</Text>
          <Text variant="caption" color="textSecondary">
            {hasPendingSets ? 'Your answer tunes the next set.' : 'Your answer tunes your next workout.'}
          </Text>
        </Column>
        <TextButton
          label="Skip"
          spokenLabel="Skip rating"
          size="small"
          color="textSecondary"
          onPress={() => setSkippedSetId(setId)}
        />
      </Row>
      <Row gap={6} wrap>
        {ratings.map(({ label, rpe }) => (
          <Button
            key={label}
            fill
            size="small"
            variant="secondary"
            label={label}
            onPress={() => rateSet(rpe)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN / 2, marginTop: 8, padding: 8, borderRadius: RADII.button },
});
