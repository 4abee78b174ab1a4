import { startTestSwitch } from '.';
import { AMSTERDAM, rule } from './rules';

it('follows a sunset rule, across a restart, with and without a socket', async () => {
  const lamp = await startTestSwitch({ clock: '2027-01-08T12:00:00+01:00' });
  try {
    await lamp.api('PUT', '/location', AMSTERDAM);
    const saved = await lamp.api('PUT', '/rules/porch', rule('sunset+15', '23:00'));
    expect(saved.body.state.nextChange).toEqual({ at: '2027-01-08T17:01:00+01:00', output: 'on' });
    await lamp.restart();
    await lamp.sim.advance('2027-01-09T12:00:00+01:00');
    expect((await lamp.sim.relay()).changes).toEqual([
      { at: '2027-01-08T17:01:00+01:00', on: true },
      { at: '2027-01-08T23:00:00+01:00', on: false },
    ]);
    const identity = await lamp.fetch(new Request(`${lamp.url}/api/v1/id`));
    expect(await identity.json()).toEqual({ deviceId: lamp.deviceId, protocol: 1 });
  }
  finally {
    await lamp.stop();
  }
});
