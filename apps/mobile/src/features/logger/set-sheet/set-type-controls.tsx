import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { SetType } from '@tracker/core';
import { TextButton } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { SelectionMark } from '../../../ui/selectable';
import { Text } from '../../../ui/text';
import { BUTTON_HEIGHT, RADII } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/typography';
import { SET_TYPE_MARKS } from '../set-labels';

interface SetTypeProps {
  type: SetType;
  onChange: (type: SetType) => void;
}

/** Marks a normal set as a warm-up. For any other set it shows the type, and clears it. */
export function SetTypeToggle({ type, onChange }: SetTypeProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isChecked = type !== 'normal';
  const { label } = SET_TYPE_MARKS[type] ?? SET_TYPE_MARKS.warmup;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(isChecked ? 'normal' : 'warmup')}
      style={[styles.toggle, isLargeText && { flexGrow: 1 }]}
    >
      <SelectionMark isSelected={isChecked} isSquare />
      <Text variant="bodyStrong">{label}</Text>
    </Pressable>
  );
}

export function SetOptions({ type, onChange, onDelete }: SetTypeProps & { onDelete: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="space-between" wrap style={styles.options}>
      <Row gap={6}>
        {(['drop', 'failure'] as const).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={SET_TYPE_MARKS[option].label}
            isSelected={option === type}
            onPress={() => onChange(option === type ? 'normal' : option)}
          />
        ))}
      </Row>
      <TextButton label="Delete set" icon={Trash} size="small" color="danger" onPress={onDelete} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  // Equals the height of the steppers that it replaces, so that the sheet does not move.
  options: { paddingVertical: 9 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceRaised,
  },
}));
