export * from './edit-session';
export * from './plausibility';
export * from './rest-timer';
export * from './set-order';
