export { AMSTERDAM, rule, TROMSO } from '../../switch/src/testing/rules';

export const NOON = '2027-01-08T12:00:00+01:00';

export const HELSINKI = { latitude: 60.1699, longitude: 24.9384, timeZone: 'Europe/Helsinki' };
export const REYKJAVIK = { latitude: 64.1466, longitude: -21.9426, timeZone: 'Atlantic/Reykjavik' };

export const RANDOM = { type: 'random', onMinMax: [10, 40], offMinMax: [5, 20] };
