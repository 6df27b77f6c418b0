import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { useFeedbackAnimation } from './motion';
import { useSelectionFeedback } from './selection-feedback';
import { Text } from './text';
import { RADII } from './theme/metrics';
import { createStyles } from './theme/theme';

export type StepDirection = -1 | 1;

interface StepperProps {
  /** Completes the spoken labels "Decrease …" and "Increase …". */
  label: string;
  /** Shown under the value; it also makes the stepper large and fill its row. */
  caption?: string;
  onStep: (direction: StepDirection) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** The value. */
  children: ReactNode;
}

export function Stepper({
  label,
  caption,
  onStep,
  canDecrease = true,
  canIncrease = true,
  children,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const playFeedback = useSelectionFeedback();
  const { animatedStyle, playAnimation } = useFeedbackAnimation('fade');
  const isLarge = caption !== undefined;

  function stepValue(direction: StepDirection): void {
    playFeedback();
    playAnimation();
    onStep(direction);
  }

  return (
    <Row style={[styles.stepper, isLarge && styles.largeStepper]}>
      <IconButton
        icon={Minus}
        iconSize={20}
        label={`Decrease ${label}`}
        isDisabled={!canDecrease}
        onPress={() => stepValue(-1)}
      />
      <Column align="center" fill={isLarge} style={styles.content}>
        <Animated.View style={[styles.value, animatedStyle]}>{children}</Animated.View>
        {isLarge && (
          <Text variant="overline" color="textTertiary">
            {caption}
          </Text>
        )}
      </Column>
      <IconButton
        icon={Plus}
        iconSize={20}
        label={`Increase ${label}`}
        isDisabled={!canIncrease}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: { borderRadius: RADII.control, backgroundColor: colors.surfaceRaised },
  largeStepper: { flex: 1, minHeight: 62, paddingHorizontal: 4, borderRadius: RADII.button },
  content: { minWidth: 36 },
  value: { alignSelf: 'stretch', alignItems: 'center' },
}));
