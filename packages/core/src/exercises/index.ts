export * from './catalog';
export * from './custom-exercise';
export * from './exercise';
export * from './filter';
export * from './labels';
export * from './loads';
export * from './name-matcher';
export * from './search';
