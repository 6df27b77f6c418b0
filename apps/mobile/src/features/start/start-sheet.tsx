import type { Session } from '@tracker/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SelectableCard, SelectionMark } from '../../ui/selectable';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/theme';
import { StrengthStartOptions } from './strength-start-options';
import { CardioStartOptions } from '../recorder/cardio-start-options';

const KINDS = [
  { kind: 'strength', icon: Dumbbell, title: 'Strength', description: 'Sets and reps' },
  { kind: 'cardio', icon: HeartPulse, title: 'Cardio', description: 'Time and distance' },
] as const;

export function StartSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const [selectedKind, setSelectedKind] = useState<Session['kind']>('strength');
  return (
    <Sheet title="Start a session" onClose={onClose}>
      <Row gap={8} align="stretch">
        {KINDS.map(({ kind, icon, title, description }) => {
          const isSelected = kind === selectedKind;
          return (
            <SelectableCard
              key={kind}
              label={title}
              isSelected={isSelected}
              onPress={() => setSelectedKind(kind)}
              style={[styles.card, !isSelected && styles.unselectedCard]}
            >
              <Row justify="space-between">
                <Icon icon={icon} size={28} color={isSelected ? 'accent' : 'textPrimary'} />
                <SelectionMark isSelected={isSelected} />
              </Row>
              <Column>
                <Text variant="title2">{title}</Text>
                <Text variant="footnote" color="textSecondary">
                  {description}
                </Text>
              </Column>
            </SelectableCard>
          );
        })}
      </Row>
      {selectedKind === 'strength' && <StrengthStartOptions onClose={onClose} />}
      {selectedKind === 'cardio' && <CardioStartOptions onClose={onClose} />}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flex: 1, gap: 12 },
  unselectedCard: { backgroundColor: colors.surfaceRaised },
}));
