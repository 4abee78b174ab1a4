import { bodyOf, clockOfMinutes, SOLAR_EVENTS } from '@light-timer/protocol';
import fc from 'fast-check';

const point = fc.oneof(
  fc.record({ kind: fc.constant('clock'), clock: fc.integer({ min: 0, max: 1439 }).map(clockOfMinutes) }),
  fc.record({ kind: fc.constant('solar'), event: fc.constantFrom(...SOLAR_EVENTS), offsetMin: fc.integer({ min: -180, max: 180 }) }),
);
const minutes = fc.integer({ min: 1, max: 240 });
const range = fc.tuple(minutes, minutes).map(pair => pair.sort((a, b) => a - b));

export const arbitraryRule = fc.record({
  name: fc.string({ maxLength: 20 }).map(name => name.trim()),
  enabled: fc.constantFrom(true, true, true, false),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  start: point,
  end: point,
  action: fc.record({ type: fc.constantFrom('steady', 'fixed', 'random'), onMin: minutes, offMin: minutes, onMinMax: range, offMinMax: range }),
  overnight: fc.constantFrom(undefined, true, false),
}).map(bodyOf);
