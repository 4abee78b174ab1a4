import { isSameRuleBody, ruleBodySchema } from '.';

const rule = {
  name: '',
  enabled: true,
  weekdays: [5, 1, 5],
  start: { kind: 'solar', event: 'sunset', offsetMin: 15 },
  end: { kind: 'clock', clock: '23:00' },
  action: { type: 'steady' },
};

it('fills unused fields and orders weekdays', () => {
  expect(ruleBodySchema.parse(rule)).toEqual({
    name: '',
    enabled: true,
    weekdays: [1, 5],
    start: { kind: 'solar', clock: null, event: 'sunset', offsetMin: 15 },
    end: { kind: 'clock', clock: '23:00', event: null, offsetMin: 0 },
    action: { type: 'steady', onMin: null, offMin: null, onMinMax: null, offMinMax: null },
  });
});

it('compares rules by meaning', () => {
  expect(isSameRuleBody(rule, { id: 'a', ...ruleBodySchema.parse(rule), overnight: undefined })).toBe(true);
  expect(isSameRuleBody(rule, { ...rule, overnight: true })).toBe(false);
});

it('counts a name in characters', () => {
  expect(ruleBodySchema.safeParse({ ...rule, name: '💡'.repeat(80) }).success).toBe(true);
});

it.each([
  [{ weekdays: [] }, 'weekdays must have at least one weekday'],
  [{ weekdays: [0] }, 'weekdays.0 must be a whole number from 1 to 7'],
  [{ name: 'x'.repeat(81) }, 'name must be text of at most 80 characters'],
  [{ end: { kind: 'clock', clock: '24:00' } }, 'end.clock must be a time from 00:00 to 23:59'],
  [{ start: { kind: 'solar', event: null, offsetMin: 0 } }, 'start.event must be one of astroDawn'],
  [{ start: { kind: 'solar', event: 'sunset', offsetMin: 181 } }, 'start.offsetMin must be a whole number from -180 to 180'],
  [{ start: { kind: 'solar', event: 'sunset', offsetMin: 1.5 } }, 'start.offsetMin must be a whole number'],
  [{ action: { type: 'fixed', onMin: 0, offMin: 5 } }, 'action.onMin must be a whole number from 1 to 240'],
  [{ action: { type: 'random', onMinMax: [30, 10], offMinMax: [1, 240] } }, 'action.onMinMax min must be ≤ max'],
])('refuses %j', (change, expected) => {
  const [issue] = ruleBodySchema.safeParse({ ...rule, ...change }).error.issues;
  expect(`${issue.path.join('.')} ${issue.message}`).toContain(expected);
});
