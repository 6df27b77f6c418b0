export * from './bodyweight';
