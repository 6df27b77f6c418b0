import {
  findLastLoggedSet,
  findNextSet,
  formatDuration,
  isBlankSet,
  REST_STEP_SEC,
  type Session,
  type SetLocation,
} from '@tracker/core';
import type { ReactNode } from 'react';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useActiveSession, useLoadContext } from '../../data/hooks';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useEntrance } from '../../ui/motion';
import { useBottomPadding } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/typography';
import { attemptSave } from '../../ui/toast';
import { RestCountdown } from './rest-countdown';
import { formatFullSet, getSetName } from './set-labels';
import { useWorkout } from './use-workout';

function NextSet({ session, location }: { session: Session; location: SetLocation }): ReactNode {
  const { block, set } = location;
  const context = useLoadContext(block.exerciseId);
  const isSameExercise = findLastLoggedSet(session)?.block === block;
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
  const entrance = useEntrance(SlideInDown.duration(220));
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
    <Animated.View entering={entrance} style={[styles.dock, { paddingBottom }]}>
      <Row justify="space-between" gap={8} wrap>
        <RestCountdown timer={timer} size="large" />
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
          {next && <NextSet session={session} location={next} />}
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
