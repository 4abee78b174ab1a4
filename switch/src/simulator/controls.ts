import type { Controller } from '../controller';
import type { SimulatedClock, SimulatedHardware } from '../hardware/simulated';
import type { Handler } from '../http/exchange';
import type { Network } from './network';
import { setImmediate } from 'node:timers/promises';
import { DAY_MS, formatInstant, instantSchema } from '@light-timer/protocol';
import * as z from 'zod/mini';
import { answer, createRoutes, json, readBody } from '../http/exchange';
import { Refusal } from '../lib/errors';
import { createQueue } from '../lib/queue';
import { across, networkSchema } from './network';
import { SIMULATOR_PAGE } from './page';

const MAX_ADVANCE_MS = 3660 * DAY_MS;
const STEPS_BETWEEN_PAUSES = 50;

export const clockTimeSchema = instantSchema.check(
  z.refine(time => Date.parse(time) >= 0 && time < '2200', { error: 'must lie in the years 1970 to 2199' }),
);
const clockSchema = z.object({ time: clockTimeSchema }, { error: 'must be a JSON object' });
const advanceSchema = z.object({ to: clockTimeSchema }, { error: 'must be a JSON object' });

/** Stops at every moment at which the controller may act. */
async function advance(controller: Controller, clock: SimulatedClock, to: number): Promise<void> {
  if (to < clock.now() || to > clock.now() + MAX_ADVANCE_MS)
    throw new Refusal('invalid', 'to must lie between the switch\'s present time and ten years later.');
  for (let step = 1; ; step++) {
    const next = await controller.settle();
    if (clock.now() >= to)
      return;
    if (step % STEPS_BETWEEN_PAUSES === 0)
      await setImmediate();
    clock.set(Math.min(next, to));
  }
}

/** Puts `api` behind a simulated network, and the simulator's controls beside it. */
export function withSimulator(api: Handler, controller: Controller, hardware: SimulatedHardware): Handler {
  const { relay, clock } = hardware;
  const clockTurn = createQueue();
  let network: Network = { state: 'online' };

  async function status(): Promise<object> {
    await controller.storeOverride();
    return { ...await controller.state(), timeZone: controller.place.timeZone, network };
  }

  const controls = createRoutes()
    .get('/sim', c => answer(c, SIMULATOR_PAGE, { headers: { 'Content-Type': 'text/html; charset=utf-8' } }))
    .get('/sim/status', async c => json(c, await status()))
    .get('/sim/relay', (c) => {
      const changes = relay.changes().map(({ at, on }) => ({ at: formatInstant(controller.place.almanac.zone, at), on }));
      return json(c, { on: relay.on, changes });
    })
    .post('/sim/button', async (c) => {
      await controller.pressButton();
      return json(c, await status());
    })
    .put('/sim/network', async (c) => {
      network = await readBody(c, networkSchema);
      return json(c, await status());
    })
    .put('/sim/clock', async (c) => {
      const { time } = await readBody(c, clockSchema);
      await clockTurn(() => {
        clock.set(Date.parse(time));
        return controller.tick();
      });
      return json(c, await status());
    })
    .post('/sim/advance', async (c) => {
      const { to } = await readBody(c, advanceSchema);
      await clockTurn(() => clock.hold(() => advance(controller, clock, Date.parse(to))));
      return json(c, await status());
    });

  return (request, bindings) => {
    if (/^\w+:\/\/[^/]+\/sim\b/.test(request.url))
      return controls.fetch(request, bindings);
    return (network.state === 'online' && !network.delayMs ? api : across(network, api))(request, bindings);
  };
}
