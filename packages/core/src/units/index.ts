export * from './distance';
export * from './numbers';
export * from './weight';
