import {
  formatRecordValue,
  formatWeight,
  type RecordChange,
  type RecordKind,
  type WeightUnit,
} from '@tracker/core';

export const RECORD_KIND_LABELS: Record<RecordKind, string> = {
  e1rm: 'e1RM',
  reps: 'Most reps',
  duration: 'Longest',
  distance: 'Farthest',
};

interface RecordDescription {
  name: string;
  value: string;
  unit: string;
  previousValue: string;
  gain: string;
}

export function describeRecord(
  { kind, reps, value, previousValue }: RecordChange,
  unit: WeightUnit,
): RecordDescription {
  const formatValue = (amount: number): { value: string; unit: string } =>
    kind === 'repMax' ? { value: formatWeight(amount, unit), unit } : formatRecordValue(amount, kind, unit);
  return {
    name: kind === 'repMax' ? `${reps}-rep max` : RECORD_KIND_LABELS[kind],
    ...formatValue(value),
    previousValue: formatValue(previousValue).value,
    gain: formatValue(value - previousValue).value,
  };
}
