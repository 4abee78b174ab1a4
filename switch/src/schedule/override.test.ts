import { aSwitch, temporaryFolder } from '../testing/harness';
import { AMSTERDAM, rule, TROMSO } from '../testing/rules';

const at = (clock, date = '01-08') => `2027-${date}T${clock}:00+01:00`;

async function lampWith(body, { clock = at('12:00'), location = AMSTERDAM } = {}) {
  const lamp = await aSwitch({ clock });
  await lamp.api('PUT', '/location', location);
  await lamp.api('PUT', '/rules/evening', body);
  return { ...lamp, state: async () => (await lamp.api('GET', '/state')).body };
}

it('holds until the next boundary, and tells when the relay really moves', async () => {
  const lamp = await lampWith(rule('18:00', '23:00'));
  expect((await lamp.api('PUT', '/output', { output: 'on' })).body).toMatchObject({
    output: 'on',
    mode: 'manual',
    manualUntil: at('18:00'),
    nextChange: { at: at('23:00'), output: 'off' },
  });
  await lamp.sim.advance(at('18:00'));
  expect(await lamp.state()).toMatchObject({ output: 'on', mode: 'auto', manualUntil: null });
  expect((await lamp.sim.relay()).changes).toHaveLength(1);
});

it('outlasts a pattern\'s steps, and ends on request', async () => {
  const lamp = await lampWith(rule('11:50', '14:00', { action: { type: 'fixed', onMin: 15, offMin: 15 } }));
  await lamp.sim.button();
  await lamp.sim.advance(at('12:55'));
  expect(await lamp.state()).toMatchObject({ output: 'off', mode: 'manual', manualUntil: at('14:00') });
  expect((await lamp.api('DELETE', '/override')).body).toMatchObject({ output: 'on', mode: 'auto' });
  await lamp.restart();
  expect(await lamp.state()).toMatchObject({ mode: 'auto' });
});

it('survives a restart, unless its boundary passed meanwhile', async () => {
  const lamp = await lampWith(rule('18:00', '23:00'));
  await lamp.sim.button();
  await lamp.restart();
  expect(await lamp.state()).toMatchObject({ output: 'on', mode: 'manual' });
  await lamp.stop();

  const dataDir = temporaryFolder();
  const before = await aSwitch({ dataDir, clock: at('12:00') });
  await before.api('PUT', '/rules/evening', rule('18:00', '18:01'));
  await before.sim.button();
  await before.stop();
  const after = await aSwitch({ dataDir, clock: at('12:00', '01-09') });
  expect(await after.sim.relay()).toEqual({ on: false, changes: [] });
});

it('finds its boundary again from the moment that the rules change', async () => {
  const lamp = await lampWith(rule('18:00', '23:00'));
  await lamp.sim.button();
  await lamp.sim.advance(at('15:00'));
  await lamp.api('PUT', '/rules/afternoon', rule('13:00', '16:00'));
  await lamp.restart();
  expect(await lamp.state()).toMatchObject({ mode: 'manual', manualUntil: at('16:00') });
});

it('never comes back once it has ended', async () => {
  const lamp = await lampWith(rule('18:00', '23:00'));
  await lamp.sim.button();
  await lamp.sim.advance(at('23:30'));
  await lamp.api('DELETE', '/rules/evening');
  await lamp.sim.clock(at('12:30'));
  await lamp.restart();
  expect(await lamp.state()).toMatchObject({ output: 'off', mode: 'auto' });
});

it('ends at a boundary beyond the eight days that the state looks ahead', async () => {
  const lamp = await lampWith(rule('sunset', '23:00'), { clock: at('12:00', '01-01'), location: TROMSO });
  await lamp.sim.button();
  expect(await lamp.state()).toMatchObject({ mode: 'manual', manualUntil: null, nextChange: null });
  await lamp.sim.advance(at('08:00', '01-20'));
  expect((await lamp.sim.relay()).changes[1]).toEqual({ at: at('23:00', '01-15'), on: false });
});

it('ends at the next boundary after the clock is set back by years', async () => {
  const lamp = await lampWith(rule('18:00', '23:00'), { clock: '2035-01-01T12:00:00Z' });
  await lamp.sim.button();
  await lamp.sim.clock(at('12:00'));
  expect(await lamp.state()).toMatchObject({ mode: 'manual', manualUntil: at('18:00') });
  await lamp.sim.advance(at('23:00'));
  expect(await lamp.state()).toMatchObject({ output: 'off', mode: 'auto' });
});

it('survives a boot with a stale clock that time sync then corrects', async () => {
  const lamp = await lampWith(rule('18:00', '23:00'), { clock: at('18:10') });
  await lamp.sim.button();
  await lamp.sim.clock(at('17:50'));
  await lamp.restart();
  await lamp.sim.clock(at('18:20'));
  expect(await lamp.state()).toMatchObject({ output: 'off', mode: 'manual' });
});
