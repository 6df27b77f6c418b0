export * from './endpoints';
export * from './entitlement';
export * from './entitlement-cache';
export * from './prices';
export * from './subscription';
