import { createEmitter } from '../../src/platform/emitter';
import type { ActivityAction, ActivityContent, LiveActivities } from '../../src/platform/live-activities';

export interface FakeLiveActivities extends LiveActivities {
  getContent(): ActivityContent | null;
  pressButton(action: ActivityAction): void;
}

export function createFakeLiveActivities(): FakeLiveActivities {
  const actions = createEmitter<ActivityAction>();
  let shownContent: ActivityContent | null = null;

  function setContent(content: ActivityContent | null): Promise<void> {
    shownContent = content;
    return Promise.resolve();
  }

  return {
    showActivity: setContent,
    endActivities: () => setContent(null),
    subscribeToActions: actions.subscribe,
    getContent: () => shownContent,
    pressButton: actions.emit,
  };
}
