export * from './conflict';
export * from './document';
export * from './document-types';
export * from './endpoints';
