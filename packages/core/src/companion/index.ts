export * from './upcoming-sets';
export * from './watch-message';
export * from './watch-sets';
export * from './watch-snapshot';
