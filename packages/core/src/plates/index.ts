export * from './inventory';
export * from './loading';
