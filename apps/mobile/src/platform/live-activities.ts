import type { RestTimer } from '@tracker/core';
import type { Unsubscribe } from './emitter';

/** A text that does not apply is empty. */
export interface StrengthActivityContent {
  kind: 'strength';
  /** The next exercise, or the session's title when no set is pending. */
  title: string;
  nextSet: string;
  position: string;
  plates: string;
  startedAt: number;
  /** `endTime` is the time of day of `endsAt`. */
  rest?: RestTimer & { endTime: string };
}

export interface CardioActivityContent {
  kind: 'cardio';
  title: string;
  distance: string;
  distanceUnit: string;
  /** The time from which the stopwatch counts; absent during a pause. */
  timerStartedAt?: number;
  duration: string;
  pace: string;
  paceLabel: string;
  heartRate: string;
  /** The progress through the current kilometre or mile. */
  split?: { startLabel: string; endLabel: string; fraction: number };
}

export type ActivityContent = StrengthActivityContent | CardioActivityContent;

export type ActivityAction = 'extendRest' | 'skipRest';

/** The active session on the lock screen: a Live Activity on iOS, an ongoing notification on Android. */
export interface LiveActivities {
  /** Starts the activity or updates it, and ends any other. */
  showActivity(content: ActivityContent): Promise<void>;
  /** Also ends the activities of an earlier process. */
  endActivities(): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToActions(listener: (action: ActivityAction) => void): Unsubscribe;
}
