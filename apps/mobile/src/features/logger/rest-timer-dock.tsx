import {
  findNextSet,
  formatDuration,
  getRemainingRestSec,
  isBlankSet,
  REST_STEP_SEC,
  type RestTimer,
  type Session,
  type SetLocation,
} from '@tracker/core';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useActiveSession, useLoadContext } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { useNow } from '../../platform/use-clock';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { useBottomPadding } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/typography';
import { attemptSave } from '../../ui/toast';
import { formatFullSet, getSetName } from './set-labels';
import { useWorkout } from './use-workout';

const TICK_INTERVAL_MS = 250;

function Countdown({ timer }: { timer: RestTimer }): ReactNode {
  const { haptics } = useServices();
  const remainingSec = getRemainingRestSec(timer, useNow(TICK_INTERVAL_MS));
  const isOver = remainingSec === 0;
  const wasOverRef = useRef(isOver);
  const ringScale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));
  useEffect(() => {
    if (!isOver || wasOverRef.current) return;
    haptics.playEffect('success');
    ringScale.set(withRepeat(withTiming(1.15, { duration: 250 }), 4, true));
  }, [isOver, haptics, ringScale]);

  return (
    <Row gap={12}>
      <Animated.View style={ringStyle}>
        <ProgressRing size={46} strokeWidth={5} fraction={isOver ? 1 : remainingSec / timer.durationSec}>
          <Icon icon={Timer} size={18} color="accent" />
        </ProgressRing>
      </Animated.View>
      <Text role="timer" variant="display4" color={isOver ? 'accent' : 'textPrimary'}>
        {formatDuration(remainingSec)}
      </Text>
    </Row>
  );
}

function NextSet({ location }: { location: SetLocation }): ReactNode {
  const { block, set } = location;
  const context = useLoadContext(block.exerciseId);
  const isSameExercise = block.supersetGroup === null && block.sets[0] !== set;
  return (
    <Text variant="footnote" color="textSecondary" align="right" fill>
      Next: {isSameExercise ? getSetName(location) : context.exercise.name}
      {!isBlankSet(set) && <Text variant="footnoteStrong"> · {formatFullSet(set, context)}</Text>}
    </Text>
  );
}

export function RestTimerDock({ session }: { session: Session }): ReactNode {
  const styles = useStyles();
  const workout = useWorkout();
  const paddingBottom = useBottomPadding();
  const isLargeText = useIsLargeText();
  const timer = useActiveSession((state) => state.restTimer);
  if (!timer) return null;

  const next = findNextSet(session);
  const adjustRest = (deltaSec: number): boolean => attemptSave(() => workout.adjustRest(deltaSec));
  const restLabel = (
    <Text variant="footnote" color="textSecondary">
      Rest {formatDuration(timer.durationSec)}
    </Text>
  );
  return (
    <Animated.View entering={SlideInDown.duration(220)} style={[styles.dock, { paddingBottom }]}>
      <Row justify="space-between" gap={8} wrap>
        <Countdown key={timer.endsAt} timer={timer} />
        {isLargeText && restLabel}
        <Row gap={6} style={isLargeText && styles.fullWidth}>
          <Button
            variant="secondary"
            size="small"
            fill={isLargeText}
            label={`−${REST_STEP_SEC}`}
            spokenLabel={`Rest ${REST_STEP_SEC} seconds less`}
            onPress={() => adjustRest(-REST_STEP_SEC)}
          />
          <Button
            variant="secondary"
            size="small"
            fill={isLargeText}
            label={`+${REST_STEP_SEC}`}
            spokenLabel={`Rest ${REST_STEP_SEC} seconds more`}
            onPress={() => adjustRest(REST_STEP_SEC)}
          />
          <Button
            variant="secondary"
            size="small"
            fill={isLargeText}
            label="Skip"
            spokenLabel="Skip rest"
            onPress={() => attemptSave(() => workout.skipRest())}
          />
        </Row>
      </Row>
      {!isLargeText && (
        <Row gap={12} align="flex-start">
          {restLabel}
          {next && <NextSet location={next} />}
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  fullWidth: { width: '100%' },
  dock: {
    gap: 8,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
