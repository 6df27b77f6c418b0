// TypeScript resolves this file. On a phone, Metro resolves the .ios.ts or .android.ts adapter instead.
export { createDeviceHealthStore } from './health-store.ios';
