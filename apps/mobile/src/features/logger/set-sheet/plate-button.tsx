import type { WeightUnit } from '@tracker/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useFeedbackAnimation } from '../../../ui/motion';
import { PlateDisc } from '../../../ui/plates/plate-disc';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { RADII, SCREEN_MARGIN, TOUCH_TARGET } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';

const PLATES_PER_ROW = 7;

interface PlateButtonProps {
  weight: number;
  unit: WeightUnit;
  loadedCount: number;
  isInInventory: boolean;
  /** Returns false to refuse the plate. */
  onAdd: () => boolean;
}

export function PlateButton({
  weight,
  unit,
  loadedCount,
  isInInventory,
  onAdd,
}: PlateButtonProps): ReactNode {
  const styles = useStyles();
  const maxSize = Math.min(54, (useWindowDimensions().width - 2 * SCREEN_MARGIN) / PLATES_PER_ROW);
  const { animatedStyle, playAnimation } = useFeedbackAnimation('shake');

  function handlePress(): void {
    if (!onAdd()) playAnimation();
  }

  return (
    <Pressable aria-label={`Add ${weight} ${unit} plate`} onPress={handlePress} style={styles.target}>
      <Animated.View style={animatedStyle}>
        <View style={!isInInventory && styles.unavailable}>
          <PlateDisc weight={weight} unit={unit} maxSize={maxSize} />
        </View>
        {(loadedCount > 0 || !isInInventory) && (
          <View style={[styles.count, !isInInventory && styles.zeroCount]}>
            <Text variant="label" color="onAccent" allowFontScaling={false}>
              {loadedCount}
            </Text>
          </View>
        )}
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unavailable: { opacity: 0.55 },
  count: {
    position: 'absolute',
    top: -7,
    right: -3,
    minWidth: 22,
    height: 22,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  zeroCount: { backgroundColor: colors.warning },
}));
