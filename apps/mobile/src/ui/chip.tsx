import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from './icon';
import { SELECTION_TRANSITION } from './motion';
import type { SelectProps } from './option';
import { Pressable } from './pressable';
import { useSelectionFeedback } from './selection-feedback';
import { Text } from './text';
import { RADII, SCREEN_MARGIN, TOUCH_TARGET } from './theme/metrics';
import { createStyles } from './theme/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  leading,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const playFeedback = useSelectionFeedback();
  const color = isSelected ? 'background' : 'textPrimary';

  function handlePress(): void {
    playFeedback();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View style={[styles.chip, isSelected && styles.selectedChip, SELECTION_TRANSITION]}>
        {leading}
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="footnoteStrong" color={color}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

/** A row of chips that scrolls to the screen's edges. */
export function ChipSelect<TValue>({ label, options, value, onChange }: SelectProps<TValue>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
}));
