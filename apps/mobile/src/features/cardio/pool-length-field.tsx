import type { CardioFormValues } from '@tracker/core';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';

const UNIT_OPTIONS = [
  { value: 'm', label: 'Metres' },
  { value: 'yd', label: 'Yards' },
] as const;

export type PoolText = Pick<CardioFormValues, 'poolLength' | 'poolUnit'>;

interface PoolLengthFieldProps {
  pool: PoolText;
  error?: string;
  onChange: (changes: Partial<PoolText>) => void;
}

export function PoolLengthField({ pool, error, onChange }: PoolLengthFieldProps): ReactNode {
  return (
    <TextField
      label="Pool length"
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={6}
      value={pool.poolLength}
      error={error}
      onChangeText={(poolLength) => onChange({ poolLength })}
      trailing={
        <SegmentedControl
          label="Pool unit"
          options={UNIT_OPTIONS}
          value={pool.poolUnit}
          onChange={(poolUnit) => onChange({ poolUnit })}
        />
      }
    />
  );
}
