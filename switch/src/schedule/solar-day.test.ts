import { dateOfDay, DAY_MS, SOLAR_EVENTS } from '@light-timer/protocol';
import reference from '../testing/fixtures/solar-reference.json';
import { aSwitch } from '../testing/harness';
import { AMSTERDAM } from '../testing/rules';

const secondsApart = (a, b) => Math.abs(Date.parse(a) - Date.parse(b)) / 1000;

it('is within a minute of the US Naval Observatory', async () => {
  const lamp = await aSwitch();
  for (const { latitude, longitude, event, utc } of reference.observatory) {
    await lamp.api('PUT', '/location', { latitude, longitude, timeZone: 'UTC' });
    const { body } = await lamp.api('GET', `/solar?from=${dateOfDay(Math.floor(Date.parse(utc) / DAY_MS) - 1)}&days=3`);
    const times = body.days.map(day => day.events[event]).filter(Boolean);
    expect(Math.min(...times.map(time => secondsApart(time, utc)))).toBeLessThanOrEqual(60);
  }
});

it.each(reference.ephemeris)('rounds the ephemeris\'s times for $place on $date', async ({ location, date, events }) => {
  const lamp = await aSwitch();
  await lamp.api('PUT', '/location', location);
  const reported = (await lamp.api('GET', `/solar?from=${date}`)).body.days[0].events;
  for (const event of SOLAR_EVENTS) {
    if (events[event] === null)
      expect(reported[event]).toBeNull();
    else
      expect(secondsApart(reported[event], events[event])).toBeLessThanOrEqual(35);
  }
});

it.each([90, -90])('reports a year at latitude %d', async (latitude) => {
  const lamp = await aSwitch();
  await lamp.api('PUT', '/location', { latitude, longitude: 180, timeZone: 'UTC' });
  expect((await lamp.api('GET', '/solar?days=370')).body.days).toHaveLength(370);
});

it('reports the switch\'s today, with no events, until it has a location', async () => {
  const lamp = await aSwitch({ clock: '2027-06-20T23:30:00Z' });
  expect(Object.values((await lamp.api('GET', '/solar')).body.days[0].events)).toEqual(SOLAR_EVENTS.map(() => null));
  await lamp.api('PUT', '/location', AMSTERDAM);
  expect((await lamp.api('GET', '/solar')).body.days).toMatchObject([
    { date: '2027-06-21', events: { sunrise: '2027-06-21T05:18:00+02:00', astroDusk: null } },
  ]);
});

it('lists the offsets from three days before the range to three days after, in any year', async () => {
  const lamp = await aSwitch({ clock: '2027-01-01T12:00:00Z' });
  await lamp.api('PUT', '/location', AMSTERDAM);
  const offsets = async from => (await lamp.api('GET', `/solar?from=${from}`)).body.utcOffsets;
  expect(await offsets('2027-03-25')).toEqual([
    { from: '2027-03-22T00:00:00+01:00', minutes: 60 },
    { from: '2027-03-28T03:00:00+02:00', minutes: 120 },
  ]);
  expect(await offsets('2027-03-24')).toHaveLength(1);
  expect(await offsets('2027-03-31')).toHaveLength(2);
  expect(await offsets('2040-07-01')).toMatchObject([{ minutes: 120 }]);
});
