export * from './day-types';
export * from './generate-workout';
export * from './plan';
export * from './workout-request';
