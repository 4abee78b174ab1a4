import type { Rule, RuleBody, Zone } from '@light-timer/protocol';
import { formatInstant, isSameRuleBody } from '@light-timer/protocol';
import { Refusal } from './lib/errors';

/** `updatedAt` tells a rule's versions apart, so unlike other instants it has milliseconds. */
export function stampRule(rule: Omit<Rule, 'updatedAt'>, zone: Zone, at: number): Rule {
  const milliseconds = String(at % 1000).padStart(3, '0');
  return { ...rule, updatedAt: formatInstant(zone, at).replace(/(?=[+-]\d\d:\d\d$)/, `.${milliseconds}`) };
}

export function holdsAlready(held: Rule | undefined, body: RuleBody): held is Rule {
  return held !== undefined && isSameRuleBody(held, body);
}

/** `ifMatch` is the header's value, if the request had one. */
export function assertUnchanged(held: Rule | undefined, ifMatch: string | undefined): void {
  if (ifMatch === undefined)
    return;
  if (!held)
    throw new Refusal('conflict', 'This rule has been deleted on the switch meanwhile.', null);
  if (ifMatch !== '*' && Date.parse(ifMatch.replace(/^W\/|"/g, '')) !== Date.parse(held.updatedAt))
    throw new Refusal('conflict', 'This rule has been changed on the switch meanwhile.', held);
}
