export * from './calendar';
export * from './history';
export * from './planned-days';
export * from './share-text';
export * from './weeks';
