import { isPlateLoaded, TRACKING_LABELS, type TrackingType } from '@tracker/core';
import type { ReactNode } from 'react';
import { ListCard } from '../../../ui/list';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { ChipGroup } from '../chip-group';
import type { ExerciseForm } from './use-exercise-form';

const TRACKING_HINTS: Record<TrackingType, string> = {
  weightReps: 'Like a bench press or a curl.',
  bodyweight: 'Like a push-up. You can add weight to any set.',
  assisted: 'Like an assisted dip. Less assistance is better.',
  duration: 'Like a plank.',
  distanceDuration: 'Like a carry or a sled push.',
};

export function TrackingFields({ form }: { form: ExerciseForm }): ReactNode {
  const { draft, updateDraft } = form;
  return (
    <>
      <ChipGroup
        title="What you log"
        values={form.trackingTypes}
        labels={TRACKING_LABELS}
        selection={draft.tracking}
        onPress={(tracking) => updateDraft({ tracking })}
      >
        <Text variant="footnote" color="textSecondary">
          {TRACKING_HINTS[draft.tracking]}
          {form.hasLoggedSets &&
            ' Only types that fit your logged sets are offered. The sets keep their numbers, and records are worked out again.'}
        </Text>
      </ChipGroup>
      {draft.tracking === 'bodyweight' && (
        <ListCard>
          <SwitchRow
            title="Count my bodyweight"
            subtitle="For an estimated 1RM, as in pull-ups and dips"
            isOn={draft.liftsBodyweight}
            onChange={(liftsBodyweight) => updateDraft({ liftsBodyweight })}
          />
        </ListCard>
      )}
      {isPlateLoaded(draft) && (
        <TextField
          label={`Bar weight in ${form.unit}`}
          placeholder="Your usual bar"
          inputMode="decimal"
          value={draft.barWeightText}
          error={form.errors.barWeight}
          onChangeText={(barWeightText) => updateDraft({ barWeightText })}
        />
      )}
    </>
  );
}
