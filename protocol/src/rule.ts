import * as z from 'zod/mini';

/** In the order in which they occur through a day. */
export const SOLAR_EVENTS = [
  'astroDawn',
  'nauticalDawn',
  'civilDawn',
  'sunrise',
  'sunset',
  'civilDusk',
  'nauticalDusk',
  'astroDusk',
] as const;
export type SolarEvent = typeof SOLAR_EVENTS[number];

export const MAX_OFFSET_MIN = 180;
export const MAX_PATTERN_MIN = 240;
export const MAX_RULE_NAME_LENGTH = 80;

export function isDawnEvent(event: SolarEvent): boolean {
  return SOLAR_EVENTS.indexOf(event) < SOLAR_EVENTS.length / 2;
}

function wholeNumber(min: number, max: number): z.ZodMiniInt {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int({ error }).check(z.gte(min, { error }), z.lte(max, { error }));
}

/** A field that its kind does not use: it may be absent, and is stored as `value`. */
function unused<const Value>(value: Value) {
  return z.pipe(z.optional(z.unknown()), z.transform((): Value => value));
}

export function oneOf<const Values extends readonly string[]>(values: Values) {
  return z.enum(values, { error: `must be one of ${values.join(', ')}` });
}

const clockError = 'must be a time from 00:00 to 23:59, as HH:MM';

export const timePointSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('clock'),
    clock: z.string({ error: clockError }).check(z.regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, { error: clockError })),
    event: unused(null),
    offsetMin: unused(0),
  }),
  z.object({
    kind: z.literal('solar'),
    clock: unused(null),
    event: oneOf(SOLAR_EVENTS),
    offsetMin: wholeNumber(-MAX_OFFSET_MIN, MAX_OFFSET_MIN),
  }),
], { error: 'must be of kind clock or solar' });
export type TimePoint = z.infer<typeof timePointSchema>;

const patternMinutes = wholeNumber(1, MAX_PATTERN_MIN);
const patternRange = z
  .tuple([patternMinutes, patternMinutes], { error: 'must be a pair, [min, max]' })
  .check(z.refine(([min, max]) => min <= max, { error: 'min must be ≤ max' }));

export const actionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('steady'),
    onMin: unused(null),
    offMin: unused(null),
    onMinMax: unused(null),
    offMinMax: unused(null),
  }),
  z.object({
    type: z.literal('fixed'),
    onMin: patternMinutes,
    offMin: patternMinutes,
    onMinMax: unused(null),
    offMinMax: unused(null),
  }),
  z.object({
    type: z.literal('random'),
    onMin: unused(null),
    offMin: unused(null),
    onMinMax: patternRange,
    offMinMax: patternRange,
  }),
], { error: 'must be of type steady, fixed or random' });
export type Action = z.infer<typeof actionSchema>;

const idError = 'must be 1 to 64 letters, digits, "_" or "-"';
export const ruleIdSchema = z.string({ error: idError }).check(z.regex(/^[\w-]{1,64}$/, { error: idError }));

const nameError = `must be text of at most ${MAX_RULE_NAME_LENGTH} characters`;
const booleanError = 'must be true or false';

/** A rule as it is sent. Parsing gives one canonical form, so equal rules have equal JSON. */
export const ruleBodySchema = z.object({
  name: z.string({ error: nameError }).check(
    z.refine(name => [...name].length <= MAX_RULE_NAME_LENGTH, { error: nameError }),
  ),
  enabled: z.boolean({ error: booleanError }),
  weekdays: z.array(wholeNumber(1, 7), { error: 'must be a list of weekdays, 1 to 7' }).check(
    z.minLength(1, { error: 'must have at least one weekday' }),
    z.overwrite(days => [...new Set(days)].sort((a, b) => a - b)),
  ),
  start: timePointSchema,
  end: timePointSchema,
  action: actionSchema,
  overnight: z.optional(z.boolean({ error: booleanError })),
}, { error: 'must be a JSON object' });
export type RuleBody = z.infer<typeof ruleBodySchema>;

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'must be an ISO 8601 time with an offset, such as 2027-06-21T22:06:00+02:00',
});

export const ruleSchema = z.extend(ruleBodySchema, { id: ruleIdSchema, updatedAt: instantSchema });
export type Rule = z.infer<typeof ruleSchema>;

/** The canonical body of a valid rule, without `id` and `updatedAt`. */
export function bodyOf(rule: RuleBody): RuleBody {
  return ruleBodySchema.parse(rule);
}

export function isSameRuleBody(a: RuleBody, b: RuleBody): boolean {
  return JSON.stringify(bodyOf(a)) === JSON.stringify(bodyOf(b));
}
