import { formatDuration, getRemainingRestSec, type RestTimer } from '@tracker/core';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useRef, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useServices } from '../../platform/services-context';
import { useNow } from '../../platform/use-clock';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useFeedbackAnimation } from '../../ui/motion';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/text';

const TICK_INTERVAL_MS = 250;

const SIZES = {
  large: { ringSize: 46, strokeWidth: 5, iconSize: 18, gap: 12, variant: 'display4' },
  small: { ringSize: 28, strokeWidth: 3, iconSize: 12, gap: 6, variant: 'title2' },
} as const;

interface RestCountdownProps {
  timer: RestTimer;
  size: keyof typeof SIZES;
}

function Countdown({ timer, size }: RestCountdownProps): ReactNode {
  const { ringSize, strokeWidth, iconSize, gap, variant } = SIZES[size];
  const { haptics } = useServices();
  const { animatedStyle, playAnimation } = useFeedbackAnimation('pulse');
  const remainingSec = getRemainingRestSec(timer, useNow(TICK_INTERVAL_MS));
  const isOver = remainingSec === 0;
  const wasOverOnMountRef = useRef(isOver);
  useEffect(() => {
    if (!isOver || wasOverOnMountRef.current) return;
    haptics.playEffect('success');
    playAnimation();
  }, [isOver, haptics, playAnimation]);

  return (
    <Row gap={gap}>
      <Animated.View style={animatedStyle}>
        <ProgressRing
          size={ringSize}
          strokeWidth={strokeWidth}
          fraction={isOver ? 1 : remainingSec / timer.durationSec}
        >
          <Icon icon={Timer} size={iconSize} color="accent" />
        </ProgressRing>
      </Animated.View>
      <Text role="timer" variant={variant} color={isOver ? 'accent' : 'textPrimary'}>
        {formatDuration(remainingSec)}
      </Text>
    </Row>
  );
}

/** Counts `timer` down and signals its end. A changed timer remounts the countdown, which reads the clock again. */
export function RestCountdown(props: RestCountdownProps): ReactNode {
  return <Countdown key={props.timer.endsAt} {...props} />;
}
