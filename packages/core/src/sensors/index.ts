export * from './decode-packet';
export * from './paired-sensor';
export * from './sensor-aggregator';
export * from './sensor-readings';
export * from './sensor-types';
