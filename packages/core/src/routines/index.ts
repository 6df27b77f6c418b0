export * from './prefill';
export * from './routine';
