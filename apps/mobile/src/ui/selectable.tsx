import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from './icon';
import { SELECTION_TRANSITION } from './motion';
import { Pressable } from './pressable';
import { useSelectionFeedback } from './selection-feedback';
import { RADII } from './theme/metrics';
import { createStyles } from './theme/theme';

export function SelectionMark({
  isSelected,
  isSquare,
}: {
  isSelected: boolean;
  isSquare?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View
      style={[
        styles.mark,
        isSquare && styles.squareMark,
        isSelected && styles.selectedMark,
        SELECTION_TRANSITION,
      ]}
    >
      {isSelected && <Icon icon={Check} size={15} color="onAccent" strokeWidth={3} />}
    </Animated.View>
  );
}

interface SelectableCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SelectableCard({
  label,
  isSelected,
  onPress,
  role = 'radio',
  style,
  children,
}: SelectableCardProps): ReactNode {
  const styles = useStyles();
  const playFeedback = useSelectionFeedback();

  function handlePress(): void {
    playFeedback();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.card, isSelected && styles.selectedCard, style, SELECTION_TRANSITION]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  squareMark: { borderRadius: 7 },
  selectedMark: { backgroundColor: colors.accent, borderColor: colors.accent },
  card: {
    padding: 14,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
