export * from './format-set';
export * from './session';
export * from './set-entry';
export * from './summary';
export * from './top-sets';
export * from './totals';
