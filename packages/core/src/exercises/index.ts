export * from './catalog';
export * from './exercise';
export * from './labels';
export * from './loads';
export * from './search';
