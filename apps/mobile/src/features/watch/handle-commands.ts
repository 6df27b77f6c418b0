import { isWatchCommandExpired, watchCommandSchema, type Session, type WatchCommand } from '@tracker/core';
import type { Account } from '../../data/account/account';
import type { Services } from '../../platform/services';
import type { Recorder } from '../recorder/engine/recorder';
import { getRecorder } from '../recorder/recorder-service';
import { startMenuOption } from './start-menu';
import { applyStrengthCommand, saveLateSet } from './strength-commands';
import { getWatchStorage } from './watch-storage';

/** More than the commands of one message. */
const MAX_HANDLED_COMMAND_IDS = 500;

function applyCardioCommand({ type, issuedAt }: WatchCommand, session: Session, recorder: Recorder): void {
  if (type === 'pause') recorder.pauseRecording();
  else if (type === 'resume') recorder.resumeRecording();
  else if (type === 'lap') recorder.endLap();
  else if (type === 'finish') recorder.finishRecordingAt(Math.max(issuedAt, session.startedAt));
}

function applyCommand(command: WatchCommand, account: Account, services: Services): void {
  const { store } = account;
  const session = store.activeSession.getSession();
  if (command.type === 'start') {
    if (!session) startMenuOption(command.optionId, account, services);
  } else if (session?.id !== command.sessionId) {
    if (command.type === 'logSet') saveLateSet(command, store);
  } else if (session.kind === 'strength') {
    applyStrengthCommand(command, session, store, services);
  } else {
    applyCardioCommand(command, session, getRecorder(store, services));
  }
}

/**
 * Applies each new command once; an invalid or expired one is only acknowledged. A failed write throws and leaves
 * the remaining commands unacknowledged, so the watch sends them again.
 */
export function handleWatchCommands(
  commands: readonly { id: string }[],
  account: Account,
  services: Services,
): void {
  const { handledCommandIds } = getWatchStorage(account.store);
  const handledIds = new Set(handledCommandIds.get());
  for (const uncheckedCommand of commands) {
    if (handledIds.has(uncheckedCommand.id)) continue;
    const command = watchCommandSchema.safeParse(uncheckedCommand).data;
    const now = services.clock.getNow();
    if (command && !isWatchCommandExpired(command, now))
      applyCommand({ ...command, issuedAt: Math.floor(Math.min(command.issuedAt, now)) }, account, services);
    handledIds.add(uncheckedCommand.id);
    handledCommandIds.set([...handledIds].slice(-MAX_HANDLED_COMMAND_IDS));
  }
}
