export * from './bests';
export * from './e1rm';
export * from './exercise-records';
export * from './scopes';
export * from './session-records';
