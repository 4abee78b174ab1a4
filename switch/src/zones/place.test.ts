import { Buffer } from 'node:buffer';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { aSwitch, eventually, temporaryFolder } from '../testing/harness';
import { AMSTERDAM, rule } from '../testing/rules';

const VANCOUVER = { latitude: 49.28, longitude: -123.12, timeZone: 'America/Vancouver' };
const clock = '2027-01-08T12:00:00Z';

/** Puts a zone file (RFC 8536) with one fixed offset in place, as a package update does. */
function installVancouver(minutes) {
  const file = Buffer.alloc(54);
  file.write('TZif');
  file.writeUInt32BE(1, 36);
  file.writeUInt32BE(4, 40);
  file.writeInt32BE(minutes * 60, 44);
  file.write('VAN', 50);
  mkdirSync(join(process.env.TZDIR, 'America'), { recursive: true });
  writeFileSync(join(process.env.TZDIR, 'new'), file);
  renameSync(join(process.env.TZDIR, 'new'), join(process.env.TZDIR, VANCOUVER.timeZone));
}

afterEach(() => delete process.env.TZDIR);

(process.platform === 'linux' ? it : it.skip)('follows the zone data in TZDIR, and its updates while running', async () => {
  process.env.TZDIR = temporaryFolder();
  installVancouver(-7 * 60);
  const lamp = await aSwitch({ clock });
  expect((await lamp.api('PUT', '/location', VANCOUVER)).body.time).toBe('2027-01-08T05:00:00-07:00');
  const { state } = (await lamp.api('PUT', '/rules/morning', rule('06:00', '07:00'))).body;
  expect(state).toMatchObject({ output: 'off', nextChange: { at: '2027-01-08T06:00:00-07:00' } });

  installVancouver(-5 * 60 - 45);
  await eventually(async () => expect((await lamp.api('GET', '/state')).body).toMatchObject({
    output: 'on',
    time: '2027-01-08T06:15:00-05:45',
    revision: state.revision + 1,
  }));
  expect((await lamp.api('GET', '/solar')).body.utcOffsets).toMatchObject([{ minutes: -345 }]);
});

it('uses Node\'s zone data where the system has none', async () => {
  process.env.TZDIR = temporaryFolder();
  const lamp = await aSwitch({ clock });
  await lamp.api('PUT', '/location', AMSTERDAM);
  expect((await lamp.api('GET', '/solar?from=2027-03-01&days=300')).body.utcOffsets.slice(1)).toEqual([
    { from: '2027-03-28T03:00:00+02:00', minutes: 120 },
    { from: '2027-10-31T02:00:00+01:00', minutes: 60 },
  ]);
  expect((await lamp.api('PUT', '/location', { ...AMSTERDAM, timeZone: 'America/St_Johns' })).body.time).toBe('2027-01-08T08:30:00-03:30');
});

it.each(['the system', 'Node'])('lists the names that people search for, from %s', async (source) => {
  if (source === 'Node')
    process.env.TZDIR = temporaryFolder();
  const { timeZones } = (await (await aSwitch()).api('GET', '/time-zones')).body;
  expect(timeZones).toEqual(expect.arrayContaining(['Asia/Kolkata', 'Europe/Kyiv', 'Europe/Amsterdam', 'Europe/Oslo', 'UTC']));
});

it('takes a zone in any case, and refuses what is no zone', async () => {
  const lamp = await aSwitch({ clock });
  const setZone = timeZone => lamp.api('PUT', '/location', { ...AMSTERDAM, timeZone });
  expect((await setZone('asia/kolkata')).body).toMatchObject({ timeZone: 'Asia/Kolkata', time: '2027-01-08T17:30:00+05:30' });
  for (const name of ['Mars/Olympus', 'Europe', 'leapseconds', 'right/UTC', 'localtime', '../UTC', '-V', ''])
    expect((await setZone(name)).body.error).toMatchObject({ code: 'invalid', message: expect.stringMatching(/^timeZone /) });
  expect((await lamp.api('GET', '/info')).body.timeZone).toBe('Asia/Kolkata');
});
