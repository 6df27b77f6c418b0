import { useIsFocused } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useActiveSession } from '../../data/hooks';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { getSessionIcon } from '../history/session-icon';
import { RestCountdown } from '../logger/rest-countdown';
import { WorkoutStatus } from '../logger/workout-status';
import { RecordingStatus } from '../recorder/recording-status';
import { openActiveSession } from './open-active-session';

/** The minimized session, shown above the tabs. */
export function ActiveSessionBar(): ReactNode {
  const styles = useStyles();
  const session = useActiveSession((state) => state.session);
  const restTimer = useActiveSession((state) => state.restTimer);
  // Under the open logger, a second countdown would repeat the haptic at the end of the rest.
  const isFocused = useIsFocused();
  if (!session) return null;
  return (
    <Pressable
      aria-label={`Return to ${session.title}`}
      onPress={() => openActiveSession(session)}
      style={styles.bar}
    >
      <Icon icon={getSessionIcon(session)} color="accent" />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {session.title}
        </Text>
        {session.kind === 'cardio' ? <RecordingStatus /> : <WorkoutStatus session={session} />}
      </Column>
      {restTimer && isFocused && <RestCountdown timer={restTimer} size="small" />}
      <Icon icon={ChevronUp} color="accent" />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    margin: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    backgroundColor: colors.accentSubtle,
  },
}));
