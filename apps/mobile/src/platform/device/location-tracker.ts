import { SECOND_MS, type Sport, type TrackPoint } from '@tracker/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createEmitter } from '../emitter';
import type { LocationPermission, LocationTracker } from '../location-tracker';

const TASK_NAME = 'recorder-location';

const LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

function getTaskOptions(sport: Sport): Location.LocationTaskOptions {
  return {
    ...LOCATION_OPTIONS,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: `Recording your ${sport}`,
      notificationBody: 'Tap to return to your session.',
      killServiceOnDestroy: false,
    },
  };
}

/** iOS marks an invalid accuracy or speed with a negative number, and Android a missing altitude with 0. */
function convertToTrackPoint({ timestamp, coords }: Location.LocationObject): TrackPoint {
  const { latitude, longitude, altitude, altitudeAccuracy, accuracy, speed } = coords;
  return {
    t: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    altM: altitude && (altitudeAccuracy ?? 0) >= 0 ? altitude : undefined,
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : Infinity,
    speedMps: speed !== null && speed >= 0 ? speed : undefined,
  };
}

async function convertPermission(response: Location.LocationPermissionResponse): Promise<LocationPermission> {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted || !(await Location.hasServicesEnabledAsync())) return 'denied';
  return response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse'
    ? 'approximate'
    : 'precise';
}

/** Call it at the entry module's scope: the system can start the task in a process that renders nothing. */
export function createDeviceLocationTracker(): LocationTracker {
  const points = createEmitter<readonly TrackPoint[]>();
  let foregroundSubscription: Location.LocationSubscription | null = null;

  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) => {
    if (data?.locations) points.emit(data.locations.map(convertToTrackPoint));
    return Promise.resolve();
  });

  function stopForegroundTracking(): void {
    foregroundSubscription?.remove();
    foregroundSubscription = null;
  }

  return {
    subscribe: points.subscribe,
    getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
    async startTracking(sport) {
      stopForegroundTracking();
      try {
        await Location.startLocationUpdatesAsync(TASK_NAME, getTaskOptions(sport));
        return 'background';
      } catch {
        // Android refuses to start a foreground service while the app is in the background.
        foregroundSubscription = await Location.watchPositionAsync(LOCATION_OPTIONS, (location) =>
          points.emit([convertToTrackPoint(location)]),
        );
        return 'foreground';
      }
    },
    async stopTracking() {
      stopForegroundTracking();
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
