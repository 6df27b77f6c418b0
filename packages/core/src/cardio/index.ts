export * from './cardio-entry';
