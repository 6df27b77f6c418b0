import { isPoolSwim } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ErrorText } from '../../ui/banner';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/list';
import { ActivityPicker } from './activity-picker';
import { MeasurementField } from './measurement-field';
import { PoolLengthField } from './pool-length-field';
import type { CardioFormState } from './use-cardio-form';

const MIN_DURATION_FIELD_WIDTH = 80;
const DURATION_PARTS = [
  { name: 'hours', label: 'Hours', unit: 'h' },
  { name: 'minutes', label: 'Minutes', unit: 'min' },
  { name: 'seconds', label: 'Seconds', unit: 's' },
] as const;

/** Activity, time and distance. */
export function CardioFields({ form }: { form: CardioFormState }): ReactNode {
  const { values, units, errors, editFields } = form;
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap={16}>
      <ActivityPicker sport={values.sport} indoor={values.indoor} onChange={editFields} />
      {isPoolSwim(values) && (
        <PoolLengthField pool={values} error={errors.poolLength} onChange={editFields} />
      )}
      <Section title="Time">
        <Row gap={8} wrap>
          {DURATION_PARTS.map(({ name, label, unit }) => (
            <Column key={name} fill style={{ minWidth: MIN_DURATION_FIELD_WIDTH * fontScale }}>
              <MeasurementField
                isLabelHidden
                label={label}
                unit={unit}
                placeholder="0"
                value={values.duration[name]}
                onChangeText={(text) => editFields({ duration: { ...values.duration, [name]: text } })}
              />
            </Column>
          ))}
        </Row>
        <ErrorText message={errors.duration} />
      </Section>
      <MeasurementField
        isDecimal
        label="Distance"
        unit={units.distance}
        value={values.distance}
        error={errors.distance}
        onChangeText={(distance) => editFields({ distance })}
      />
    </Column>
  );
}

/** Heart rate, power and climb. */
export function OptionalCardioFields({ form }: { form: CardioFormState }): ReactNode {
  const fields = [
    { name: 'avgHr', label: 'Avg heart rate', unit: 'bpm' },
    { name: 'avgPower', label: 'Avg power', unit: 'W' },
    { name: 'elevationGain', label: 'Climb', unit: form.units.elevation },
  ] as const;
  return (
    <Row align="flex-start" wrap style={styles.grid}>
      {fields.map(({ name, label, unit }) => (
        <Column key={name} style={styles.cell}>
          <MeasurementField
            label={label}
            unit={unit}
            value={form.values[name]}
            error={form.errors[name]}
            onChangeText={(text) => form.editFields({ [name]: text })}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: 16, columnGap: 8 },
  cell: { flexBasis: '45%', flexGrow: 1 },
});
