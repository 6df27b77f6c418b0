import {
  convertToKg,
  formatWeight,
  getDisplayWeight,
  getIncrementKg,
  getMaxPlausibleKg,
  getPlannedKg,
  getSuggestedKg,
  isPlateLoaded,
  parseLoad,
  roundDownToLoadable,
  type LoadContext,
  type ParsedNumber,
  type PlannedExercise,
} from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { ErrorText } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { NumberInput, useNumberField } from '../../ui/number-input';
import { LoadGlyph } from '../../ui/plates/plate-stack';
import { Sheet } from '../../ui/sheets/sheet';
import { Stepper, type StepDirection } from '../../ui/stepper';
import { STEPPER_INPUT_STYLE } from '../../ui/stepper-input-style';
import { Text } from '../../ui/text';
import { formatPlannedWeight } from './planned-load';

function parseWorkingLoad(text: string, { exercise, unit }: LoadContext): ParsedNumber {
  const parsed = parseLoad(text, unit, exercise.equipment);
  return parsed.value === 0 && exercise.tracking === 'weightReps'
    ? { error: 'Enter a weight above 0.' }
    : parsed;
}

function describeLoad(kg: number, context: LoadContext): string {
  const { exercise, unit } = context;
  const loadableKg = roundDownToLoadable(kg, context);
  if (isPlateLoaded(exercise) && getDisplayWeight(loadableKg, unit) !== getDisplayWeight(kg, unit))
    return `Your bars and plates can’t make this weight; they can make ${formatWeight(loadableKg, unit)} ${unit}.`;
  if (exercise.tracking === 'assisted') return 'The assistance for every working set.';
  if (exercise.tracking === 'bodyweight') return 'Added to your bodyweight in every working set.';
  return exercise.equipment === 'dumbbell'
    ? 'Per dumbbell, for every working set.'
    : 'For every working set.';
}

interface LoadSheetProps {
  planned: PlannedExercise;
  context: LoadContext;
  onSave: (kg: number) => void;
  onClose: () => void;
}

export function LoadSheet({ planned, context, onSave, onClose }: LoadSheetProps): ReactNode {
  const { exercise, unit } = context;
  const minKg = roundDownToLoadable(0, context);
  const incrementKg = getIncrementKg(context);
  const [kg, setKg] = useState(getPlannedKg(planned) || minKg);
  const field = useNumberField(formatWeight(kg, unit), (text) => parseWorkingLoad(text, context), setKg);

  function stepLoad(direction: StepDirection): void {
    field.resetText();
    const weight = getDisplayWeight(Math.max(minKg, kg + direction * incrementKg), unit);
    setKg(convertToKg(weight, unit));
  }

  function saveLoad(): void {
    onSave(kg);
    onClose();
  }

  const subtitle = planned.needsLoad
    ? 'Choose a starting weight'
    : `Suggested: ${formatPlannedWeight(getSuggestedKg(planned), context)} ${unit}`;
  return (
    <Sheet title={exercise.name} subtitle={subtitle} onClose={onClose}>
      <Row>
        <Stepper
          label="weight"
          caption={unit}
          canDecrease={kg > minKg}
          canIncrease={kg + incrementKg <= getMaxPlausibleKg(exercise.equipment)}
          onStep={stepLoad}
        >
          <NumberInput
            aria-label={`Weight in ${unit}`}
            field={field}
            variant="title1"
            style={STEPPER_INPUT_STYLE}
          />
        </Stepper>
      </Row>
      {field.error ? (
        <ErrorText message={field.error} />
      ) : (
        <Row gap={12}>
          <LoadGlyph kg={kg} context={context} />
          <Text variant="footnote" color="textSecondary" fill>
            {describeLoad(kg, context)}
          </Text>
        </Row>
      )}
      <Button label="Use this weight" isDisabled={field.error !== null} onPress={saveLoad} />
    </Sheet>
  );
}
