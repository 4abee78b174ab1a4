export * from './almanac';
export * from './api';
export * from './calendar';
export * from './rule';
export * from './window';
export * from './zone';
