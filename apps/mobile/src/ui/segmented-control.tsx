import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { Icon } from './icon';
import { Row } from './layout';
import { SELECTION_TRANSITION } from './motion';
import type { SelectProps } from './option';
import { Pressable } from './pressable';
import { useSelectionFeedback } from './selection-feedback';
import { Text } from './text';
import { RADII, TOUCH_TARGET } from './theme/metrics';
import { createStyles } from './theme/theme';

export function SegmentedControl<TValue>({
  label,
  options,
  value,
  onChange,
}: SelectProps<TValue>): ReactNode {
  const styles = useStyles();
  const playFeedback = useSelectionFeedback();

  function selectValue(nextValue: TValue): void {
    playFeedback();
    onChange(nextValue);
  }

  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <Animated.View
              style={[styles.segment, isSelected && styles.selectedSegment, SELECTION_TRANSITION]}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <Text variant="footnoteStrong" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
            </Animated.View>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: RADII.control, backgroundColor: colors.surfaceRaised },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, minWidth: 54, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.control - 3,
    backgroundColor: colors.surfaceRaised,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
  label: { flexShrink: 1 },
}));
