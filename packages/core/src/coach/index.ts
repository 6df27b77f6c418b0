export { coachIntentTypeSchema, type CoachIntent, type CoachIntentType } from './intents';
export { buildLifterSnapshot, type LifterSnapshot } from './lifter-snapshot';
export {
  applyMemoryUpdates,
  removeExpiredMemories,
  type CoachFact,
  type CoachMemory,
  type MemoryUpdates,
} from './memory';
export * from './memory-constraints';
export { describeMemory, describeMemoryDates } from './memory-labels';
export { needsMedicalHelp, parseCoachMessage } from './parser/parse-message';
export * from './reply/create-reply';
export { BACKOFF_STREAK_EXPLANATIONS } from './reply/plan-replies';
export * from './thread';
