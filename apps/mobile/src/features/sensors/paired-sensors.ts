import type { PairedSensor } from '@tracker/core';
import { createJsonValue } from '../../data/storage/json-storage';
import { createEmitter, type Unsubscribe } from '../../platform/emitter';
import type { KeyValueStore } from '../../platform/key-value-store';

/** The sensors that this phone remembers. A write that storage refuses throws and changes nothing. */
export interface PairedSensors {
  listSensors: () => readonly PairedSensor[];
  subscribe: (listener: () => void) => Unsubscribe;
  findSensor(id: string): PairedSensor | undefined;
  addSensor(sensor: PairedSensor): void;
  updateSensor(id: string, changes: Partial<PairedSensor>): void;
  removeSensor(id: string): void;
}

export function openPairedSensors(deviceState: KeyValueStore): PairedSensors {
  const storedSensors = createJsonValue<PairedSensor[]>(deviceState, 'pairedSensors');
  const changes = createEmitter();
  let sensors = storedSensors.get() ?? [];

  function saveSensors(nextSensors: PairedSensor[]): void {
    storedSensors.set(nextSensors);
    sensors = nextSensors;
    changes.emit();
  }

  return {
    listSensors: () => sensors,
    subscribe: changes.subscribe,
    findSensor: (id) => sensors.find((sensor) => sensor.id === id),
    addSensor: (sensor) => saveSensors([...sensors.filter(({ id }) => id !== sensor.id), sensor]),
    updateSensor: (id, fields) =>
      saveSensors(sensors.map((sensor) => (sensor.id === id ? { ...sensor, ...fields } : sensor))),
    removeSensor: (id) => saveSensors(sensors.filter((sensor) => sensor.id !== id)),
  };
}
