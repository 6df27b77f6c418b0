export * from './account-json';
export * from './gpx';
export * from './workout-csv';
