import {
  findNextSet,
  getAllSets,
  getSuggestedEndTime,
  hasLoggedWork,
  isLogged,
  type Session,
} from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useActiveSession } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { useKeepAwake } from '../../platform/use-keep-awake';
import { TextButton } from '../../ui/button';
import { Screen, useBottomPadding } from '../../ui/screen';
import { attemptSave, hideToast } from '../../ui/toast';
import { useLeaveWhenSessionEnds } from '../start/use-leave-when-session-ends';
import { DiscardSheet, FinishSheet, LateFinishSheet } from './end-sheets';
import { ExerciseList } from './exercise-list';
import { LoggerHeader } from './logger-header';
import { RestTimerDock } from './rest-timer-dock';
import { useActiveSessionEditor } from './session-editor';
import { NextRowRefContext, useNextSetScroll } from './use-next-set-scroll';
import { useWorkout } from './use-workout';

type EndSheet = { kind: 'finish' | 'discard' } | { kind: 'lateFinish'; lastSetAt: number };

function Logger({ session }: { session: Session }): ReactNode {
  const { clock } = useServices();
  const workout = useWorkout();
  const editor = useActiveSessionEditor();
  const bottomPadding = useBottomPadding();
  const { scrollProps, contentRef, nextRowRef } = useNextSetScroll(findNextSet(session)?.set.id);
  const [openSheet, setOpenSheet] = useState<EndSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useKeepAwake();

  function endSession(command: () => void): void {
    // An offer to undo a deleted set cannot outlive the session.
    if (attemptSave(command)) hideToast();
  }
  const finishSession = (endedAt?: number): void => endSession(() => workout.finishSession(endedAt));
  const discardSession = (): void => endSession(() => workout.discardSession());

  function requestFinish(): void {
    const lastSetAt = getSuggestedEndTime(session, clock.getNow());
    if (!hasLoggedWork(session)) setOpenSheet({ kind: 'discard' });
    else if (lastSetAt !== null) setOpenSheet({ kind: 'lateFinish', lastSetAt });
    else if (getAllSets(session).every(isLogged)) finishSession();
    else setOpenSheet({ kind: 'finish' });
  }

  return (
    <Screen isScrollable={false} header={<LoggerHeader session={session} onFinish={requestFinish} />}>
      <ScrollView
        {...scrollProps}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
      >
        <View ref={contentRef} collapsable={false} style={{ flexGrow: 1 }}>
          <NextRowRefContext value={nextRowRef}>
            <ExerciseList session={session} editor={editor} />
          </NextRowRefContext>
        </View>
        <TextButton
          label="Discard workout"
          color="danger"
          onPress={() => setOpenSheet({ kind: 'discard' })}
        />
      </ScrollView>
      <RestTimerDock session={session} />
      {openSheet?.kind === 'finish' && (
        <FinishSheet session={session} onFinish={finishSession} onClose={closeSheet} />
      )}
      {openSheet?.kind === 'lateFinish' && (
        <LateFinishSheet
          session={session}
          lastSetAt={openSheet.lastSetAt}
          onFinish={finishSession}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'discard' && (
        <DiscardSheet session={session} onDiscard={discardSession} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function LoggerScreen(): ReactNode {
  const session = useActiveSession((state) => state.session);
  useLeaveWhenSessionEnds('strength');
  if (session?.kind !== 'strength') return null;
  return (
    <LayoutAnimationConfig skipEntering>
      <Logger session={session} />
    </LayoutAnimationConfig>
  );
}
