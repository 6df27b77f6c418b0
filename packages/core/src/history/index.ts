export * from './calendar';
export * from './history';
export * from './share-text';
export * from './weeks';
