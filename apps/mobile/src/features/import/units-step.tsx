import {
  CSV_FORMAT_LABELS,
  roundToDecimals,
  type DistanceUnit,
  type ImportUnits,
  type UnitlessSample,
  type WeightUnit,
} from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ListCard, ListRow, Section } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import type { Option, SelectProps } from '../../ui/option';
import { Screen, ScreenTitle } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { StepHeader } from './step-header';
import type { ParsedFile } from './use-import-file';

const WEIGHT_OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
];

const DISTANCE_OPTIONS: Option<DistanceUnit>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

function UnitQuestion<TUnit extends string>({
  sample,
  ...select
}: SelectProps<TUnit> & { sample: UnitlessSample }): ReactNode {
  return (
    <Section title={select.label}>
      <SegmentedControl {...select} />
      <ListCard>
        <ListRow
          title={sample.exerciseName}
          subtitle="An example from your file"
          trailing={
            <Quantity
              variant="title1"
              value={String(roundToDecimals(sample.value, 2))}
              unit={select.value ?? ''}
            />
          }
        />
      </ListCard>
    </Section>
  );
}

interface UnitsStepProps extends ParsedFile {
  onConfirm: (units: ImportUnits) => void;
  onBack: () => void;
}

export function UnitsStep({ parsed, units, onConfirm, onBack }: UnitsStepProps): ReactNode {
  const [weightUnit, setWeightUnit] = useState(units.weightUnit);
  const [distanceUnit, setDistanceUnit] = useState(units.distanceUnit);
  const { weight, distance } = parsed.unitlessSamples;
  return (
    <Screen
      gap={24}
      header={<StepHeader onBack={onBack} />}
      footer={<Button label="Continue" onPress={() => onConfirm({ weightUnit, distanceUnit })} />}
    >
      <ScreenTitle title="Which units did you use?">
        The file doesn’t say. Choose what {CSV_FORMAT_LABELS[parsed.format]} was set to when you exported it.
      </ScreenTitle>
      {weight && (
        <UnitQuestion
          label="Weight"
          options={WEIGHT_OPTIONS}
          value={weightUnit}
          onChange={setWeightUnit}
          sample={weight}
        />
      )}
      {distance && (
        <UnitQuestion
          label="Distance"
          options={DISTANCE_OPTIONS}
          value={distanceUnit}
          onChange={setDistanceUnit}
          sample={distance}
        />
      )}
    </Screen>
  );
}
