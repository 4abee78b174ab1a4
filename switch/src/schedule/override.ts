import type { Schedule } from './schedule';
import { DAY_MS } from '@light-timer/protocol';

/** A manual choice, which holds until the first boundary after `since`. */
export type Override = { on: boolean; since: number };

export type Outlook = {
  manualUntil: number | null;
  /** When the relay next moves. */
  changeAt: number | null;
};

const LOOK_AHEAD_MS = 8 * DAY_MS;

/** Rules without a boundary in a whole year have none, so a jump of decades needs no longer search. */
const LONGEST_SEARCH_MS = 380 * DAY_MS;

/**
 * Whether a boundary has passed, given that none had by `checkedAt`. While the clock stands
 * before `since`, having been set back, the next boundary that it reaches ends the override.
 */
export function hasEnded(override: Override, schedule: Schedule, time: { checkedAt: number; now: number }): boolean {
  const { checkedAt, now } = time;
  const after = now >= override.since ? Math.max(override.since, checkedAt) : checkedAt;
  return schedule.nextBoundary(after, Math.min(now, after + LONGEST_SEARCH_MS)) !== null;
}

export function outlookAt(now: number, schedule: Schedule, override: Override | null): Outlook {
  const limit = now + LOOK_AHEAD_MS;
  if (!override)
    return { manualUntil: null, changeAt: schedule.nextChange(now, limit) };
  const manualUntil = schedule.nextBoundary(now, limit);
  if (manualUntil === null || schedule.isOn(manualUntil) !== override.on)
    return { manualUntil, changeAt: manualUntil };
  return { manualUntil, changeAt: schedule.nextChange(manualUntil, limit) };
}
