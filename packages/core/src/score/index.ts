export * from './parse-sleep';
export * from './readiness';
export * from './readiness-document';
