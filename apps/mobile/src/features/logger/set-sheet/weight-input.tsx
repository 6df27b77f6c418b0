import {
  convertToKg,
  getDisplayWeight,
  getLoadIncrement,
  type Exercise,
  type LoadContext,
  type WeightUnit,
} from '@tracker/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { NumberInput, type NumberField } from '../../../ui/number-input';
import { useSelectionFeedback } from '../../../ui/selection-feedback';
import type { StepDirection } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import type { SetDraft } from './use-set-draft';

interface WeightInputProps {
  field: NumberField;
  unit: WeightUnit;
  variant: 'display1' | 'display2';
}

/** A large weight that can be typed over. A hidden copy of the text gives the input its width. */
export function WeightInput({ field, unit, variant }: WeightInputProps): ReactNode {
  return (
    <Row align="flex-end" justify="center">
      <View style={styles.frame}>
        <Text aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
          {field.text || '0'}
        </Text>
        <NumberInput
          aria-label={`Weight in ${unit}`}
          field={field}
          variant={variant}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <Text variant="title2" color="textSecondary" style={styles.unit}>
        {unit}
      </Text>
    </Row>
  );
}

export interface WeightEditorProps {
  draft: SetDraft;
  context: LoadContext;
  hint: ReactNode;
}

function describeWeight({ tracking, equipment }: Exercise): string {
  if (tracking === 'bodyweight') return 'Added to your bodyweight';
  if (tracking === 'assisted') return 'Assistance';
  return equipment === 'dumbbell' ? 'Per dumbbell' : 'Tap the number to type it';
}

/** Edits the weight of an exercise that is not loaded with plates. */
export function WeightStepper({ draft, context: { exercise, unit }, hint }: WeightEditorProps): ReactNode {
  const playFeedback = useSelectionFeedback();

  function stepWeight(direction: StepDirection): void {
    const weight =
      getDisplayWeight(draft.values.kg, unit) + direction * getLoadIncrement(exercise.equipment, unit);
    playFeedback();
    draft.changeValues({ kg: convertToKg(Math.max(0, weight), unit) });
  }

  return (
    <Column gap={4} align="center">
      <Row justify="space-between" style={styles.stepperRow}>
        <IconButton
          icon={Minus}
          label="Decrease weight"
          background="surfaceRaised"
          isDisabled={draft.values.kg === 0}
          onPress={() => stepWeight(-1)}
        />
        <WeightInput field={draft.weightField} unit={unit} variant="display2" />
        <IconButton
          icon={Plus}
          label="Increase weight"
          background="surfaceRaised"
          onPress={() => stepWeight(1)}
        />
      </Row>
      <Text variant="footnote" color="textSecondary">
        {describeWeight(exercise)}
      </Text>
      <View style={styles.hint}>{hint}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 4, minWidth: 44 },
  sizer: { opacity: 0, fontVariant: ['proportional-nums'] },
  input: { textAlign: 'center', width: '100%' },
  unit: { paddingBottom: 6 },
  stepperRow: { alignSelf: 'stretch' },
  hint: { minHeight: 28 },
});
