import { EXPERIENCE_LABELS, MAX_DAYS_PER_WEEK, MIN_DAYS_PER_WEEK, type Experience } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/list';
import { PlateStack } from '../../ui/plates/plate-stack';
import { SelectableCard, SelectionMark } from '../../ui/selectable';
import { Text } from '../../ui/text';
import type { ProfileForm } from './use-profile-form';

const LEVELS: { experience: Experience; description: string; plates: number[] }[] = [
  { experience: 'beginner', description: 'Under a year', plates: [10] },
  { experience: 'intermediate', description: 'One to three years', plates: [25, 15] },
  { experience: 'advanced', description: 'More than three years', plates: [25, 25, 20, 2.5] },
];

const DAY_COUNTS = Array.from(
  { length: MAX_DAYS_PER_WEEK - MIN_DAYS_PER_WEEK + 1 },
  (_, index) => MIN_DAYS_PER_WEEK + index,
);

function describeSchedule(daysPerWeek: number): string {
  if (daysPerWeek === 2)
    return 'Two full-body sessions a week, rotating through volume, medium and intensity.';
  if (daysPerWeek === 3)
    return 'Three days cover one volume, one medium and one intensity session each week.';
  return 'Sessions alternate between upper and lower body, so each has time to recover.';
}

export function TrainingFields({ form: { draft, updateDraft } }: { form: ProfileForm }): ReactNode {
  return (
    <>
      <Section title="Lifting experience">
        {LEVELS.map(({ experience, description, plates }) => (
          <SelectableCard
            key={experience}
            label={EXPERIENCE_LABELS[experience]}
            isSelected={draft.experience === experience}
            onPress={() => updateDraft({ experience })}
          >
            <Row gap={12} style={styles.level}>
              <PlateStack plates={plates} unit="kg" width={68} />
              <Column fill>
                <Text variant="title3">{EXPERIENCE_LABELS[experience]}</Text>
                <Text variant="footnote" color="textSecondary">
                  {description}
                </Text>
              </Column>
              <SelectionMark isSelected={draft.experience === experience} />
            </Row>
          </SelectableCard>
        ))}
      </Section>
      <Section title="Training days a week">
        <Row gap={8}>
          {DAY_COUNTS.map((daysPerWeek) => (
            <SelectableCard
              key={daysPerWeek}
              label={`${daysPerWeek} days a week`}
              isSelected={draft.daysPerWeek === daysPerWeek}
              onPress={() => updateDraft({ daysPerWeek })}
              style={styles.dayCount}
            >
              <Text
                variant="title1"
                align="center"
                color={draft.daysPerWeek === daysPerWeek ? 'accent' : 'textSecondary'}
              >
                {daysPerWeek}
              </Text>
            </SelectableCard>
          ))}
        </Row>
        <Text variant="footnote" color="textSecondary">
          {describeSchedule(draft.daysPerWeek)}
        </Text>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ level: { minHeight: 48 }, dayCount: { flex: 1 } });
