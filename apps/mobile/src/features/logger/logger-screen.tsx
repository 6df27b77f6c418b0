import { getAllSets, isLogged, type Session } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useActiveSession } from '../../data/hooks';
import { TextButton } from '../../ui/button';
import { Screen, useBottomPadding } from '../../ui/screen';
import { attemptSave } from '../../ui/toast';
import { useLeaveWhenSessionEnds } from '../start/use-leave-when-session-ends';
import { DiscardSheet, FinishSheet } from './end-sheets';
import { ExerciseList } from './exercise-list';
import { LoggerHeader } from './logger-header';
import { RestTimerDock } from './rest-timer-dock';
import { useActiveSessionEditor } from './session-editor';
import { useWorkout } from './use-workout';

function Logger({ session }: { session: Session }): ReactNode {
  const workout = useWorkout();
  const editor = useActiveSessionEditor();
  const bottomPadding = useBottomPadding();
  const [openSheet, setOpenSheet] = useState<'finish' | 'discard' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function requestFinish(): void {
    const sets = getAllSets(session);
    if (!sets.some(isLogged)) setOpenSheet('discard');
    else if (sets.every(isLogged)) attemptSave(() => workout.finishSession());
    else setOpenSheet('finish');
  }

  return (
    <Screen isScrollable={false} header={<LoggerHeader session={session} onFinish={requestFinish} />}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
      >
        <ExerciseList session={session} editor={editor} />
        <TextButton label="Discard workout" color="danger" onPress={() => setOpenSheet('discard')} />
      </ScrollView>
      <RestTimerDock session={session} />
      {openSheet === 'finish' && <FinishSheet session={session} onClose={closeSheet} />}
      {openSheet === 'discard' && <DiscardSheet session={session} onClose={closeSheet} />}
    </Screen>
  );
}

export function LoggerScreen(): ReactNode {
  const session = useActiveSession((state) => state.session);
  useLeaveWhenSessionEnds('strength');
  return session?.kind === 'strength' && <Logger session={session} />;
}
