export * from './profile';
export * from './settings';
