import { NO_SENSOR_READINGS, SECOND_MS } from '@tracker/core';
import { useEffect, useState } from 'react';
import type { SensorStatus } from './sensor-feed';
import { usePairedSensors, useSensorHub } from './use-sensor-hub';

/** Connects every paired sensor while the calling component is mounted. */
export function useSensorStatuses(): SensorStatus[] {
  const hub = useSensorHub();
  const [statuses, setStatuses] = useState<SensorStatus[]>([]);
  useEffect(() => {
    const feed = hub.openFeed();
    const interval = setInterval(() => setStatuses(feed.listSensors()), SECOND_MS);
    return () => {
      clearInterval(interval);
      feed.close();
    };
  }, [hub]);
  return usePairedSensors().map((sensor) => {
    const status = statuses.find((candidate) => candidate.sensor.id === sensor.id);
    return { sensor, state: status?.state ?? 'connecting', readings: status?.readings ?? NO_SENSOR_READINGS };
  });
}
