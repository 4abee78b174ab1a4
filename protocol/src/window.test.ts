import fc from 'fast-check';
import { dayOfDate, formatInstant, HOUR_MS, instantOfWallTime, MINUTE_MS, resolveTimes, wallTimeAt, weekdayOf, windowOn } from '.';

const zone = [
  { from: Date.parse('2026-10-25T01:00:00Z'), minutes: 60 },
  { from: Date.parse('2027-03-28T01:00:00Z'), minutes: 120 },
  { from: Date.parse('2027-10-31T01:00:00Z'), minutes: 60 },
];
const events = {
  [dayOfDate('2027-06-21')]: { sunrise: '2027-06-21T05:18:00+02:00', sunset: '2027-06-21T22:06:00+02:00' },
  [dayOfDate('2027-06-22')]: { sunrise: '2027-06-22T05:19:00+02:00' },
};
const almanac = { zone, eventOn: (day, event) => events[day]?.[event] ? Date.parse(events[day][event]) : null };
const clock = text => ({ kind: 'clock', clock: text });
const sun = (event, offsetMin = 0) => ({ kind: 'solar', event, offsetMin });

function resolve(date, times) {
  const result = resolveTimes(times, dayOfDate(date), almanac);
  return result.skipped ?? `${formatInstant(zone, result.start)} ${formatInstant(zone, result.end)}`;
}

it.each([
  ['an offset', '2027-06-21', { start: sun('sunset', 15), end: clock('23:00') }, '2027-06-21T22:21:00+02:00 2027-06-21T23:00:00+02:00'],
  ['past midnight', '2027-06-21', { start: sun('sunset'), end: sun('sunrise') }, '2027-06-21T22:06:00+02:00 2027-06-22T05:19:00+02:00'],
  ['a start pushed to the next day', '2027-06-21', { start: sun('sunset', 180), end: clock('00:30') }, 'noLength'],
  ['a missing start', '2027-06-21', { start: sun('astroDusk'), end: clock('23:00') }, 'startMissing'],
  ['an end missing tomorrow', '2027-06-21', { start: clock('23:00'), end: sun('sunset') }, 'endMissing'],
  ['staying off', '2027-06-21', { start: clock('06:00'), end: sun('sunrise'), overnight: false }, 'staysOff'],
  ['an end equal to the start', '2027-06-21', { start: clock('22:06'), end: sun('sunset') }, 'noLength'],
  ['a whole day', '2027-03-27', { start: clock('08:00'), end: clock('08:00'), overnight: false }, '2027-03-27T08:00:00+01:00 2027-03-28T08:00:00+02:00'],
  ['a skipped time', '2027-03-28', { start: clock('02:30'), end: clock('04:00') }, '2027-03-28T03:00:00+02:00 2027-03-28T04:00:00+02:00'],
  ['a window inside the skipped hour', '2027-03-28', { start: clock('02:10'), end: clock('02:50') }, 'noLength'],
  ['a repeated time', '2027-10-31', { start: clock('02:30'), end: clock('03:00') }, '2027-10-31T02:30:00+02:00 2027-10-31T03:00:00+01:00'],
])('resolves %s', (_name, date, times, expected) => {
  expect(resolve(date, times)).toBe(expected);
});

it('runs only when enabled and on its weekdays', () => {
  const monday = dayOfDate('2027-06-21');
  const rule = { enabled: true, weekdays: [1], start: clock('08:00'), end: clock('09:00') };
  expect(weekdayOf(monday)).toBe(1);
  expect(windowOn(rule, monday, almanac)).toMatchObject({ start: Date.parse('2027-06-21T08:00:00+02:00') });
  expect(windowOn(rule, monday + 1, almanac)).toBeNull();
  expect(windowOn({ ...rule, enabled: false }, monday, almanac)).toBeNull();
});

it('takes a clock time to be the first minute at which the wall clock has reached it', () => {
  const days = ['2027-03-27', '2027-03-28', '2027-03-29', '2027-10-30', '2027-10-31', '2027-11-01'].map(dayOfDate);
  fc.assert(fc.property(fc.constantFrom(...days), fc.integer({ min: 0, max: 300 }), (day, minutes) => {
    const wall = (day * 1440 + minutes) * MINUTE_MS;
    let first = wall - 3 * HOUR_MS;
    while (wallTimeAt(zone, first) < wall)
      first += MINUTE_MS;
    expect(instantOfWallTime(zone, day, minutes)).toBe(first);
  }), { seed: 1, numRuns: 500 });
});
