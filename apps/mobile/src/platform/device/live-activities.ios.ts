import { REST_STEP_SEC, SECOND_MS } from '@tracker/core';
import { createURL } from 'expo-linking';
import {
  addUserInteractionListener,
  createLiveActivity,
  type LiveActivity,
  type LiveActivityFactory,
} from 'expo-widgets';
import { AppState } from 'react-native';
import { DARK_COLORS } from '../../ui/theme/colors';
import type { LiveActivities } from '../live-activities';
import { CardioActivityLayout } from './widget-layouts/cardio-activity.ios';
import type { ActivityProps } from './widget-layouts/layout-props';
import { StrengthActivityLayout } from './widget-layouts/strength-activity.ios';

const CARDIO_STALE_AFTER_MS = 30 * SECOND_MS;

async function endInstances(instances: readonly Pick<LiveActivity<never>, 'end'>[]): Promise<void> {
  await Promise.all(instances.map((instance) => instance.end('immediate')));
}

async function showInstance<TContent>(
  factory: LiveActivityFactory<ActivityProps<TContent>>,
  content: TContent,
  route: string,
  staleDate: Date | undefined,
): Promise<void> {
  const props = { content, colors: DARK_COLORS, restStepSec: REST_STEP_SEC };
  const [instance, ...duplicates] = factory.getInstances();
  await endInstances(duplicates);
  if (instance) await instance.update(props, staleDate);
  // iOS refuses to start an activity from the background.
  else if (AppState.currentState === 'active') factory.start(props, createURL(route), staleDate);
}

export function createDeviceLiveActivities(): LiveActivities {
  const strengthFactory = createLiveActivity('StrengthActivity', StrengthActivityLayout);
  const cardioFactory = createLiveActivity('CardioActivity', CardioActivityLayout);

  return {
    async showActivity(content) {
      if (content.kind === 'strength') {
        await endInstances(cardioFactory.getInstances());
        await showInstance(
          strengthFactory,
          content,
          '/workout',
          content.rest && new Date(content.rest.endsAt),
        );
      } else {
        await endInstances(strengthFactory.getInstances());
        await showInstance(cardioFactory, content, '/recorder', new Date(Date.now() + CARDIO_STALE_AFTER_MS));
      }
    },
    endActivities: () => endInstances([...strengthFactory.getInstances(), ...cardioFactory.getInstances()]),
    subscribeToActions(listener) {
      const subscription = addUserInteractionListener(({ target }) => {
        if (target === 'extendRest' || target === 'skipRest') listener(target);
      });
      return () => subscription.remove();
    },
  };
}
