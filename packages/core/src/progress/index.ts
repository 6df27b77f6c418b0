export * from './bodyweight';
export * from './training-load';
