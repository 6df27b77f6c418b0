import { SECOND_MS } from '@tracker/core';
import { Barometer as ExpoBarometer } from 'expo-sensors';
import type { Barometer } from '../barometer';

export function createDeviceBarometer(): Barometer {
  return {
    subscribe(listener) {
      ExpoBarometer.setUpdateInterval(SECOND_MS);
      const subscription = ExpoBarometer.addListener(({ pressure }) => listener(pressure));
      return () => subscription.remove();
    },
  };
}
