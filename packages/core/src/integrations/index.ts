export * from './external-workout';
export * from './health-export';
export * from './import-result';
export * from './merge-copies';
export * from './merge-plans';
export * from './providers';
export * from './recovery-samples';
export * from './same-workout';
