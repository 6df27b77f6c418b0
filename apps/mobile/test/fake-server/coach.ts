import { generateWorkout, generateWorkoutEndpoint } from '@tracker/core';
import type { FakeServer } from './fake-server';

export function addFakeCoach(server: FakeServer) {
  server.setHandler(generateWorkoutEndpoint, (request) => generateWorkout(request));
}
