export * from './bests';
export * from './e1rm';
export * from './exercise-records';
export * from './record-changes';
export * from './record-index';
export * from './scopes';
export * from './session-records';
