import * as z from 'zod/mini';
import { instantSchema, oneOf, ruleSchema, SOLAR_EVENTS } from './rule';

export const PROTOCOL_VERSION = 1;
export const API_PATH = '/api/v1';
export const DEFAULT_PORT = 8420;
export const MAX_SOLAR_DAYS = 370;

function degrees(limit: number): z.ZodMiniNumber<number> {
  const error = `must be a number from -${limit} to ${limit}`;
  return z.number({ error }).check(z.gte(-limit, { error }), z.lte(limit, { error }));
}

export const positionSchema = z.object(
  { latitude: degrees(90), longitude: degrees(180) },
  { error: 'must be a JSON object' },
);
export type Position = z.infer<typeof positionSchema>;

const zoneError = 'must be an IANA time zone name, such as Europe/Amsterdam';
export const locationSchema = z.extend(positionSchema, {
  timeZone: z.string({ error: zoneError }).check(z.regex(/^[\w+-]{1,32}(?:\/[\w+-]{1,32}){0,2}$/, { error: zoneError })),
});
export type Location = z.infer<typeof locationSchema>;

export const outputSchema = oneOf(['on', 'off']);
export type Output = z.infer<typeof outputSchema>;

const clientError = 'must be text of 1 to 64 characters';
export const outputCommandSchema = z.object({
  output: outputSchema,
  client: z.optional(z.string({ error: clientError }).check(
    z.minLength(1, { error: clientError }),
    z.maxLength(64, { error: clientError }),
  )),
  seq: z.optional(z.int({ error: 'must be a whole number' })),
}, { error: 'must be a JSON object' });
export type OutputCommand = z.infer<typeof outputCommandSchema>;

export const identitySchema = z.object({ deviceId: z.string().check(z.regex(/^[\w-]{1,64}$/)), protocol: z.int() });

export const infoSchema = z.object({
  deviceId: identitySchema.shape.deviceId,
  firmware: z.string(),
  time: instantSchema,
  timeZone: z.string(),
  location: z.nullable(positionSchema),
});
export type Info = z.infer<typeof infoSchema>;

export const stateSchema = z.object({
  output: outputSchema,
  mode: z.enum(['auto', 'manual']),
  manualUntil: z.nullable(instantSchema),
  nextChange: z.nullable(z.object({ at: instantSchema, output: outputSchema })),
  time: instantSchema,
  revision: z.int(),
  problems: z.array(z.string()),
});
export type State = z.infer<typeof stateSchema>;

export const ruleListSchema = z.object({ revision: z.int(), rules: z.array(ruleSchema) });
export type RuleList = z.infer<typeof ruleListSchema>;

export const savedRuleSchema = z.object({ rule: ruleSchema, state: stateSchema });
export type SavedRule = z.infer<typeof savedRuleSchema>;

export const dateSchema = z.iso.date({ error: 'must be a date, as YYYY-MM-DD' });

export const solarReportSchema = z.object({
  days: z.array(z.object({
    date: dateSchema,
    events: z.record(z.enum(SOLAR_EVENTS), z.nullable(instantSchema)),
  })).check(z.minLength(1)),
  utcOffsets: z.array(z.object({ from: instantSchema, minutes: z.number() })).check(z.minLength(1)),
});
export type SolarReport = z.infer<typeof solarReportSchema>;

export const timeZonesSchema = z.object({ timeZones: z.array(z.string()) });

export type ErrorCode
  = | 'invalid'
    | 'wrongPassword'
    | 'notFound'
    | 'wrongSwitch'
    | 'conflict'
    | 'tooLarge'
    | 'tooManyTries'
    | 'storage'
    | 'relay';

/** `rule` comes with a conflict: what the switch holds now, or null if it was deleted. */
export const errorAnswerSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
  rule: z.optional(z.nullable(ruleSchema)),
});
