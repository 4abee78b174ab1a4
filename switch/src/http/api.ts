import type { SolarReport } from '@light-timer/protocol';
import type { Context } from 'hono';
import type { Controller } from '../controller';
import type { Doorkeeper } from './doorkeeper';
import type { Env, Handler } from './exchange';
import {
  API_PATH,
  dateSchema,
  dayOfDate,
  localDayAt,
  locationSchema,
  MAX_SOLAR_DAYS,
  outputCommandSchema,
  PROTOCOL_VERSION,
  ruleBodySchema,
  ruleIdSchema,
} from '@light-timer/protocol';
import * as z from 'zod/mini';
import { zoneNames } from '../zones/place';
import { solarReport } from '../zones/solar-report';
import { checked, createRoutes, json, readBody } from './exchange';
import { guard } from './guard';

const solarQuerySchema = z.object({
  from: z.optional(dateSchema.check(
    z.refine(date => date >= '1700' && date < '2300', { error: 'must lie in the years 1700 to 2299' }),
  )),
  days: z.optional(z.string().check(z.refine(
    days => /^\d+$/.test(days) && Number(days) >= 1 && Number(days) <= MAX_SOLAR_DAYS,
    { error: `must be a whole number from 1 to ${MAX_SOLAR_DAYS}` },
  ))),
});

async function solarDays(controller: Controller, query: z.infer<typeof solarQuerySchema>): Promise<SolarReport> {
  const { place } = controller;
  const first = query.from ? dayOfDate(query.from) : localDayAt(place.almanac.zone, controller.now());
  const report = await solarReport(place, first, Number(query.days ?? 1));
  // The location may have changed while the days were being computed.
  return controller.place === place ? report : solarDays(controller, query);
}

function ruleId(c: Context<Env>): string {
  return checked(ruleIdSchema, c.req.param('id'), 'id');
}

export function createApi(controller: Controller, doorkeeper: Doorkeeper): Handler {
  const routes = createRoutes();
  routes.basePath(API_PATH)
    .use(guard(controller.deviceId, doorkeeper))
    .get('/id', c => json(c, { deviceId: controller.deviceId, protocol: PROTOCOL_VERSION }))
    .get('/info', c => json(c, controller.info()))
    .get('/state', async c => json(c, await controller.state()))
    .get('/rules', c => json(c, controller.rules()))
    .get('/time-zones', c => json(c, { timeZones: zoneNames() }))
    .get('/solar', async c => json(c, await solarDays(controller, checked(solarQuerySchema, c.req.query(), 'The query'))))
    .put('/output', async (c) => {
      await controller.setOutput(await readBody(c, outputCommandSchema));
      return json(c, await controller.state());
    })
    .delete('/override', async (c) => {
      await controller.clearOverride();
      return json(c, await controller.state());
    })
    .put('/rules/:id', async (c) => {
      const rule = await controller.saveRule(ruleId(c), await readBody(c, ruleBodySchema), c.req.header('if-match'));
      return json(c, { rule, state: await controller.state() });
    })
    .delete('/rules/:id', async (c) => {
      await controller.deleteRule(ruleId(c), c.req.header('if-match'));
      return json(c, await controller.state());
    })
    .put('/location', async (c) => {
      await controller.setLocation(await readBody(c, locationSchema));
      return json(c, controller.info());
    });
  return routes.fetch;
}
