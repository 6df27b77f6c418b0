import {
  formatWeight,
  getYear,
  parseBirthYear,
  parseBodyweight,
  type Profile,
  type Sex,
  type WeightUnit,
} from '@tracker/core';
import { useState } from 'react';
import { useToday } from '../../platform/use-clock';

export interface ProfileDraft extends Pick<Profile, 'unit' | 'experience' | 'daysPerWeek' | 'equipment'> {
  sex: Sex | null;
  birthYearText: string;
  bodyweightText: string;
}

export interface ProfileForm {
  draft: ProfileDraft;
  isEdited: boolean;
  /** Empty until `validateProfile` has failed once. */
  errors: { sex?: string; birthYear?: string; bodyweight?: string };
  updateDraft: (changes: Partial<ProfileDraft>) => void;
  changeUnit: (unit: WeightUnit) => void;
  /** Returns the profile, or shows the errors and returns null. */
  validateProfile: () => Profile | null;
}

const EMPTY_DRAFT: ProfileDraft = {
  sex: null,
  birthYearText: '',
  bodyweightText: '',
  unit: 'kg',
  experience: 'beginner',
  daysPerWeek: 3,
  equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'pullUpBar'],
};

function createDraft(profile: Profile): ProfileDraft {
  return {
    ...profile,
    birthYearText: String(profile.birthYear),
    bodyweightText: formatWeight(profile.bodyweightKg, profile.unit),
  };
}

export function useProfileForm(savedProfile: Profile | null): ProfileForm {
  const today = useToday();
  const [initialDraft] = useState(savedProfile ? createDraft(savedProfile) : EMPTY_DRAFT);
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const { sex, unit, experience, daysPerWeek, equipment } = draft;

  // The displayed bodyweight is rounded, so the saved value stands until the user edits it.
  const isBodyweightUnedited =
    savedProfile !== null && draft.bodyweightText === formatWeight(savedProfile.bodyweightKg, unit);
  const bodyweight = isBodyweightUnedited
    ? { value: savedProfile.bodyweightKg }
    : parseBodyweight(draft.bodyweightText, unit);
  const birthYear = parseBirthYear(draft.birthYearText, Number(getYear(today)));
  const updateDraft = (changes: Partial<ProfileDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));

  return {
    draft,
    isEdited: draft !== initialDraft,
    errors: showsErrors
      ? { sex: sex ? undefined : 'Choose one.', birthYear: birthYear.error, bodyweight: bodyweight.error }
      : {},
    updateDraft,
    changeUnit: (nextUnit) =>
      updateDraft({
        unit: nextUnit,
        bodyweightText: isBodyweightUnedited
          ? formatWeight(savedProfile.bodyweightKg, nextUnit)
          : draft.bodyweightText,
      }),
    validateProfile() {
      if (sex === null || birthYear.value === undefined || bodyweight.value === undefined) {
        setShowsErrors(true);
        return null;
      }
      return {
        sex,
        birthYear: birthYear.value,
        bodyweightKg: bodyweight.value,
        unit,
        experience,
        daysPerWeek,
        equipment,
      };
    },
  };
}
