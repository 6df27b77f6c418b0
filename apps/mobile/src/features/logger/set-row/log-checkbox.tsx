import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { RADII, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';
import { isLoggedState } from './row-layout';

const CHECK_COLORS = {
  pending: 'textTertiary',
  next: 'accent',
  logged: 'onAccent',
  record: 'onRecord',
} as const;

interface LogCheckboxProps {
  label: string;
  state: keyof typeof CHECK_COLORS;
  isLarge: boolean;
  onPress: () => void;
}

export function LogCheckbox({ label, state, isLarge, onPress }: LogCheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isLoggedState(state)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.box, isLarge && styles.largeBox, styles[state]]}>
        <Icon icon={Check} size={isLarge ? 28 : 20} color={CHECK_COLORS[state]} strokeWidth={2.5} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingRight: 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  box: { width: 36, height: 36, borderRadius: RADII.cell, alignItems: 'center', justifyContent: 'center' },
  largeBox: { width: 56, height: 56, borderRadius: RADII.button },
  pending: { borderWidth: 1, borderColor: colors.borderStrong },
  next: { borderWidth: 1.5, borderColor: colors.accent },
  logged: { backgroundColor: colors.accent },
  record: { backgroundColor: colors.recordFill },
}));
