import {
  applyMemoryUpdates,
  coachThreadEndpoint,
  createCoachReply,
  createReplyMessage,
  deleteCoachMemoryEndpoint,
  generateWorkout,
  generateWorkoutEndpoint,
  sendCoachMessageEndpoint,
  type CoachThread,
} from '@tracker/core';
import type { FakeServer } from './fake-server';

export function addFakeCoach(server: FakeServer) {
  const thread: CoachThread = { messages: [], memories: [] };

  server.setHandler(generateWorkoutEndpoint, (request) => generateWorkout(request));
  server.setHandler(coachThreadEndpoint, () => thread);
  server.setHandler(sendCoachMessageEndpoint, ({ lifter, ...message }) => {
    const now = Date.now();
    thread.messages.push({ ...message, role: 'user', createdAt: now });
    const reply = createCoachReply({ ...thread, lifter, now });
    thread.messages.push(createReplyMessage(reply, crypto.randomUUID(), now));
    thread.memories = applyMemoryUpdates(thread.memories, reply.memoryUpdates);
    return thread;
  });
  server.setHandler(deleteCoachMemoryEndpoint, ({ key }) => {
    thread.memories = applyMemoryUpdates(thread.memories, { deletedKeys: [key] });
    return thread;
  });
}
