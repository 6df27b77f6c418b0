import { weightUnitSchema, type Sex, type WeightUnit } from '@tracker/core';
import type { ReactNode } from 'react';
import { ErrorText } from '../../ui/banner';
import { Section } from '../../ui/list';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import type { ProfileForm } from './use-profile-form';

const SEX_OPTIONS: Option<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
];

export const UNIT_OPTIONS: Option<WeightUnit>[] = weightUnitSchema.options.map((unit) => ({
  value: unit,
  label: unit,
}));

export function BodyFields({ form }: { form: ProfileForm }): ReactNode {
  const { draft, errors, updateDraft, changeUnit } = form;
  return (
    <>
      <Section title="Sex">
        <SegmentedControl
          label="Sex"
          options={SEX_OPTIONS}
          value={draft.sex}
          onChange={(sex) => updateDraft({ sex })}
        />
        <ErrorText message={errors.sex} />
      </Section>
      <TextField
        label="Birth year"
        placeholder="YYYY"
        inputMode="numeric"
        autoComplete="birthdate-year"
        value={draft.birthYearText}
        error={errors.birthYear}
        onChangeText={(birthYearText) => updateDraft({ birthYearText })}
      />
      <TextField
        label="Bodyweight"
        placeholder={`In ${draft.unit}`}
        inputMode="decimal"
        value={draft.bodyweightText}
        error={errors.bodyweight}
        onChangeText={(bodyweightText) => updateDraft({ bodyweightText })}
        trailing={
          <SegmentedControl label="Units" options={UNIT_OPTIONS} value={draft.unit} onChange={changeUnit} />
        }
      />
    </>
  );
}
