import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { IconCircle } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SelectableCard, SelectionMark } from '../../ui/selectable';
import { Text } from '../../ui/text';

const CHOICES = [
  {
    value: false,
    icon: EyeOff,
    title: 'Keep my score private',
    description: 'Only you see it, and it counts in no ranking.',
  },
  {
    value: true,
    icon: Users,
    title: 'Rank me',
    description:
      'See your percentile among lifters of your sex, age and weight. Nobody sees your name or sessions.',
  },
];

export function RankingFields({
  isOptedIn,
  onChange,
}: {
  isOptedIn: boolean;
  onChange: (isOptedIn: boolean) => void;
}): ReactNode {
  return (
    <Column gap={8}>
      {CHOICES.map(({ value, icon, title, description }) => (
        <SelectableCard
          key={title}
          label={title}
          isSelected={value === isOptedIn}
          onPress={() => onChange(value)}
        >
          <Row gap={12} style={{ minHeight: 64 }}>
            <IconCircle icon={icon} size={44} />
            <Column gap={2} fill>
              <Text variant="title3">{title}</Text>
              <Text variant="footnote" color="textSecondary">
                {description}
              </Text>
            </Column>
            <SelectionMark isSelected={value === isOptedIn} />
          </Row>
        </SelectableCard>
      ))}
    </Column>
  );
}
