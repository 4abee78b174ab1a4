import { aSwitch, eventually } from '../testing/harness';
import { AMSTERDAM, rule } from '../testing/rules';

const clock = '2027-01-01T12:00:00+01:00';

it('resets connections while offline, and keeps its own controls working', async () => {
  const lamp = await aSwitch();
  await lamp.sim.network('offline');
  await expect(lamp.api('PUT', '/output', { output: 'on' })).rejects.toMatchObject({ code: 'ECONNRESET' });
  await expect(lamp.fetch(new Request(`${lamp.url}/api/v1/id`))).rejects.toThrow('reset');
  await lamp.sim.button();
  await lamp.sim.network('online');
  expect((await lamp.api('GET', '/state')).body).toMatchObject({ output: 'on', mode: 'manual' });
});

it.each([['silent', 0, false], ['loseAnswers', 0, true], ['online', 600_000, true]])('gives no answer when %s with a delay of %d', async (state, delayMs, acts) => {
  const lamp = await aSwitch();
  await lamp.sim.network(state, delayMs);
  const answer = lamp.api('PUT', '/output', { output: 'on' }).then(() => 'answered', () => 'cut off');
  await lamp.sim.relay();
  await eventually(async () => expect((await lamp.sim.relay()).on).toBe(acts));
  await lamp.stop();
  expect(await answer).toBe('cut off');
});

it('advances through a year, keeps the last 10,000 changes, and refuses to go back', async () => {
  const lamp = await aSwitch({ clock });
  await lamp.api('PUT', '/location', AMSTERDAM);
  await lamp.api('PUT', '/rules/flicker', rule('20:00', '21:00', { action: { type: 'fixed', onMin: 1, offMin: 1 } }));
  await lamp.sim.advance('2028-01-01T12:00:00+01:00');
  const { changes } = await lamp.sim.relay();
  expect([changes.length, changes.at(-1)]).toEqual([10_000, { at: '2027-12-31T20:59:00+01:00', on: false }]);
  await expect(lamp.sim.advance(clock)).rejects.toThrow('400');
});
