import {
  convertPlanToSession,
  estimatePlanDurationSec,
  formatCount,
  formatMinutes,
  formatPoolInput,
  formatRelativeDate,
  getCardioTitle,
  getPlanTitle,
  isPoolSwim,
  parsePoolLength,
  sportSchema,
  toRoutineBlock,
  type WatchMenu,
  type WatchOption,
} from '@tracker/core';
import type { Account } from '../../data/account/account';
import { getProfile } from '../../data/store/selectors';
import { getToday } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { readEntitlement } from '../billing/entitlement-store';
import { Workout } from '../logger/workout';
import { getRecorder } from '../recorder/recorder-service';
import { createRoutineTemplate, startTemplate } from '../routines/workout-template';
import { getPlanOfferStore } from './watch-storage';

const MAX_LISTED_ROUTINES = 50;

interface MenuItem {
  option: WatchOption;
  startSession: () => void;
}

function listPlanItems(account: Account, services: Services): MenuItem[] {
  const { clock, createId } = services;
  const { date, plan } = getPlanOfferStore(account.store).getState();
  if (!plan || date !== getToday(clock) || !readEntitlement(account, clock).isEntitled) return [];
  const detail = `${formatCount(plan.exercises.length, 'lift')} · ${formatMinutes(estimatePlanDurationSec(plan))}`;
  return [
    {
      option: { id: 'plan', title: getPlanTitle(plan), detail },
      startSession: () =>
        new Workout(account.store, services).startSession(convertPlanToSession(plan, createId)),
    },
  ];
}

function listStrengthItems({ store }: Account, services: Services): MenuItem[] {
  const { documents } = store;

  const routines = [...documents.listBodies('routine')].sort((a, b) => a.name.localeCompare(b.name));
  const items = routines.slice(0, MAX_LISTED_ROUTINES).map((routine): MenuItem => ({
    option: {
      id: `routine:${routine.id}`,
      title: routine.name,
      detail: formatCount(routine.blocks.length, 'exercise'),
    },
    startSession: () => startTemplate(createRoutineTemplate(documents, routine), store, services),
  }));

  const lastSession = documents.getHistory().sessions.findLast(({ kind }) => kind === 'strength');
  if (lastSession) {
    const { id, title, localDate } = lastSession;
    const detail = `${title} · ${formatRelativeDate(localDate, getToday(services.clock))}`;
    items.push({
      option: { id: `repeat:${id}`, title: 'Repeat last', detail },
      startSession() {
        const session = documents.readBody('session', id);
        if (!session) return;
        const blocks = session.blocks.map(toRoutineBlock);
        startTemplate({ title, routineId: session.routineId, blocks }, store, services);
      },
    });
  }
  items.push({
    option: { id: 'empty', title: 'Empty workout', detail: 'Add exercises as you go' },
    startSession: () => new Workout(store, services).startSession(),
  });
  return items;
}

/** The activity that was last recorded comes first. */
function listCardioItems({ store }: Account, services: Services): MenuItem[] {
  const recorder = getRecorder(store, services);
  const lastActivity = recorder.preferences.getState();
  const { poolLength, poolUnit } = formatPoolInput(
    lastActivity.poolLengthM,
    getProfile(store.documents).unit,
  );
  const poolLengthM = parsePoolLength(poolLength, poolUnit).value ?? null;
  return [...new Set([lastActivity.sport, ...sportSchema.options])]
    .flatMap((sport) => [lastActivity.indoor, !lastActivity.indoor].map((indoor) => ({ sport, indoor })))
    .map((activity) => ({
      option: {
        id: `${activity.sport}:${activity.indoor ? 'indoor' : 'outdoor'}`,
        title: getCardioTitle(activity),
        detail: '',
      },
      startSession: () =>
        recorder.startRecording({ ...activity, poolLengthM: isPoolSwim(activity) ? poolLengthM : null }),
    }));
}

export function createWatchMenu(account: Account, services: Services): WatchMenu {
  return {
    plan: listPlanItems(account, services)[0]?.option,
    strength: listStrengthItems(account, services).map(({ option }) => option),
    cardio: listCardioItems(account, services).map(({ option }) => option),
  };
}

/** Does nothing when the menu no longer has `optionId`. */
export function startMenuOption(optionId: string, account: Account, services: Services): void {
  [listPlanItems, listStrengthItems, listCardioItems]
    .flatMap((listItems) => listItems(account, services))
    .find(({ option }) => option.id === optionId)
    ?.startSession();
}
