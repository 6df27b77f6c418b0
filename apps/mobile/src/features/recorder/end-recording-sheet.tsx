import {
  formatCardioDistance,
  formatDuration,
  formatLengthInput,
  getSpeedError,
  joinQuantity,
  parseLength,
  parseLengthCount,
  type ParsedNumber,
} from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Button, TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { attemptSave } from '../../ui/toast';
import { MeasurementField } from '../cardio/measurement-field';
import { useCardioUnits } from '../cardio/use-cardio-units';
import type { LiveMetrics } from './engine/live-metrics';
import { isTrackingLocation } from './live-tiles';
import { useRecorder } from './use-recorder';

/** Confirms the end, and takes the distance or the pool lengths where GPS did not measure them. */
export function EndRecordingSheet({
  metrics,
  onClose,
}: {
  metrics: LiveMetrics;
  onClose: () => void;
}): ReactNode {
  const recorder = useRecorder();
  const { activity, distanceM, durationSec } = metrics;
  const { sport, poolLengthM } = activity;
  const units = useCardioUnits(activity);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const parseText = (text: string): ParsedNumber =>
    poolLengthM ? parseLengthCount(text, poolLengthM) : parseLength(text, units.distance);
  const typedDistance = typedText === null ? null : parseText(typedText);
  const error =
    typedDistance?.error ?? getSpeedError(sport, { distanceM: typedDistance?.value ?? 0, durationSec });
  const measuredText = poolLengthM
    ? String(Math.round(distanceM / poolLengthM) || '')
    : formatLengthInput(distanceM, units.distance);
  const formatDistance = (metres: number): string => joinQuantity(formatCardioDistance(metres, units));
  const duration = formatDuration(Math.floor(durationSec));
  const totals = distanceM > 0 ? `${formatDistance(distanceM)} in ${duration}` : duration;

  if (isDiscarding) {
    return (
      <ConfirmSheet
        isDestructive
        title={`Discard this ${sport}?`}
        message={`Your recording of ${totals} will be deleted. This can’t be undone.`}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={() => attemptSave(() => recorder.discardRecording())}
        onClose={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <Sheet title={`End this ${sport}?`} onClose={onClose}>
      <Text color="textSecondary">
        You recorded {totals}.{distanceM === 0 && ' Add how far you went to get your pace and best efforts.'}
      </Text>
      {(distanceM === 0 || !isTrackingLocation(metrics)) && (
        <MeasurementField
          label={poolLengthM ? 'Total lengths' : 'Distance'}
          unit={poolLengthM ? formatDistance(typedDistance?.value ?? distanceM) : units.distance}
          isDecimal={poolLengthM === null}
          value={typedText ?? measuredText}
          error={error}
          onChangeText={setTypedText}
        />
      )}
      <Column gap={8} style={{ paddingTop: 8 }}>
        <Button
          label={`End ${sport}`}
          isDisabled={error !== undefined}
          onPress={() => attemptSave(() => recorder.finishRecording(typedDistance?.value))}
        />
        <Button label="Keep going" variant="secondary" onPress={onClose} />
        <TextButton label={`Discard ${sport}`} color="danger" onPress={() => setIsDiscarding(true)} />
      </Column>
    </Sheet>
  );
}
