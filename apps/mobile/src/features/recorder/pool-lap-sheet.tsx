import {
  formatCardioDistance,
  formatCount,
  formatDuration,
  getSpeedError,
  joinQuantity,
  parseOptionalInteger,
} from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { ErrorText } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { NumberInput, useNumberField } from '../../ui/number-input';
import { Sheet } from '../../ui/sheets/sheet';
import { Stepper, type StepDirection } from '../../ui/stepper';
import { STEPPER_INPUT_STYLE } from '../../ui/stepper-input-style';
import { useCardioUnits } from '../cardio/use-cardio-units';
import type { LiveMetrics } from './engine/live-metrics';
import { useRecorder } from './use-recorder';

const DEFAULT_LENGTH_COUNT = 4;
const MAX_LENGTH_COUNT = 999;

interface PoolLapSheetProps {
  metrics: LiveMetrics;
  poolLengthM: number;
  onClose: () => void;
}

/** Asks for the lengths of the lap, starting from the count of the previous one. A rest has 0. */
export function PoolLapSheet({ metrics, poolLengthM, onClose }: PoolLapSheetProps): ReactNode {
  const recorder = useRecorder();
  const units = useCardioUnits(metrics.activity);
  const previousLap = metrics.laps.findLast((lap) => lap.distanceM > 0);
  const [lengthCount, setLengthCount] = useState(
    previousLap ? Math.round(previousLap.distanceM / poolLengthM) : DEFAULT_LENGTH_COUNT,
  );
  const field = useNumberField(
    String(lengthCount),
    (text) => parseOptionalInteger(text, 0, MAX_LENGTH_COUNT),
    setLengthCount,
  );
  const lap = { ...metrics.openLap, distanceM: lengthCount * poolLengthM };
  const error = field.error ?? getSpeedError('swim', lap);

  function stepCount(direction: StepDirection): void {
    field.resetText();
    setLengthCount(lengthCount + direction);
  }

  function saveLap(): void {
    recorder.endLap(lap.distanceM);
    onClose();
  }

  return (
    <Sheet
      title={`Lap ${lap.index + 1}`}
      subtitle={`${joinQuantity(formatCardioDistance(lap.distanceM, units))} in ${formatDuration(lap.durationSec)}`}
      onClose={onClose}
    >
      <Row>
        <Stepper
          label="lengths"
          caption="Lengths"
          canDecrease={lengthCount > 0}
          canIncrease={lengthCount < MAX_LENGTH_COUNT}
          onStep={stepCount}
        >
          <NumberInput
            field={field}
            aria-label="Lengths in this lap"
            inputMode="numeric"
            variant="title1"
            style={STEPPER_INPUT_STYLE}
          />
        </Stepper>
      </Row>
      <ErrorText message={error} />
      <Button
        label={lengthCount === 0 ? 'Count as rest' : `Add ${formatCount(lengthCount, 'length')}`}
        isDisabled={error !== undefined}
        onPress={saveLap}
      />
    </Sheet>
  );
}
