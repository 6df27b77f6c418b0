import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useFeedbackAnimation } from '../../../ui/motion';
import { useSelectionFeedback } from '../../../ui/selection-feedback';
import type { StepDirection } from '../../../ui/stepper';

interface LargeStepperProps {
  /** Completes the spoken labels "Decrease …" and "Increase …". */
  label: string;
  canDecrease: boolean;
  onStep: (direction: StepDirection) => void;
  children: ReactNode;
}

/** Round step buttons on both sides of the sheet's main value. */
export function LargeStepper({ label, canDecrease, onStep, children }: LargeStepperProps): ReactNode {
  const playFeedback = useSelectionFeedback();
  const { animatedStyle, playAnimation } = useFeedbackAnimation('fade');

  function stepValue(direction: StepDirection): void {
    playFeedback();
    playAnimation();
    onStep(direction);
  }

  return (
    <Row>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        background="surfaceRaised"
        isDisabled={!canDecrease}
        onPress={() => stepValue(-1)}
      />
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>
        <Row wrap gap={8} justify="center">
          {children}
        </Row>
      </Animated.View>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        background="surfaceRaised"
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}
