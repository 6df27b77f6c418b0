import { EQUIPMENT_LABELS, type Equipment } from '@tracker/core';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/list';
import { SelectableCard, SelectionMark } from '../../ui/selectable';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { toggleValue } from '../exercises/toggle-value';
import type { ProfileForm } from './use-profile-form';

const SELECTABLE_EQUIPMENT: Equipment[] = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'pullUpBar',
  'smith',
  'kettlebell',
  'band',
];

export function EquipmentFields({ form: { draft, updateDraft } }: { form: ProfileForm }): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Section title="Equipment">
      <Row gap={8} align="stretch" wrap>
        {SELECTABLE_EQUIPMENT.map((item) => (
          <SelectableCard
            key={item}
            role="checkbox"
            label={EQUIPMENT_LABELS[item]}
            isSelected={draft.equipment.includes(item)}
            onPress={() => updateDraft({ equipment: toggleValue(draft.equipment, item) })}
            style={{ flexBasis: isLargeText ? '100%' : '45%', flexGrow: 1 }}
          >
            <Row gap={8} style={{ minHeight: 48 }}>
              <Text variant="title3" fill>
                {EQUIPMENT_LABELS[item]}
              </Text>
              <SelectionMark isSelected={draft.equipment.includes(item)} isSquare />
            </Row>
          </SelectableCard>
        ))}
      </Row>
      <Text variant="footnote" color="textSecondary">
        Bodyweight exercises are always included, so you can leave everything off.
      </Text>
    </Section>
  );
}
