import type { Day } from './calendar';
import { clockOfMinutes, DAY_MS, MINUTE_MS } from './calendar';

/** A UTC offset and the epoch millisecond from which it is in force. */
export type ZoneOffset = { from: number; minutes: number };

/** One or more offsets, in order. The first also covers all earlier time. */
export type Zone = readonly ZoneOffset[];

function indexInForce(zone: Zone, at: number): number {
  let low = 0;
  let high = zone.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (zone[middle]!.from <= at)
      low = middle;
    else
      high = middle - 1;
  }
  return low;
}

export function offsetAt(zone: Zone, at: number): number {
  return zone[indexInForce(zone, at)]!.minutes;
}

/** What the wall clock reads at `at`, as milliseconds from 1970-01-01 00:00. */
export function wallTimeAt(zone: Zone, at: number): number {
  return at + offsetAt(zone, at) * MINUTE_MS;
}

export function localDayAt(zone: Zone, at: number): Day {
  return Math.floor(wallTimeAt(zone, at) / DAY_MS);
}

/**
 * The first moment at which the wall clock reads `minutes` past midnight on `day`.
 * A time that the clocks skip becomes the moment they jump.
 */
export function instantOfWallTime(zone: Zone, day: Day, minutes: number): number {
  const wall = day * DAY_MS + minutes * MINUTE_MS;
  for (let index = indexInForce(zone, wall - DAY_MS); ; index++) {
    const offset = zone[index]!;
    const next = zone[index + 1];
    const candidate = wall - offset.minutes * MINUTE_MS;
    if (!next || candidate < next.from)
      return index > 0 ? Math.max(candidate, offset.from) : candidate;
  }
}

/** ISO 8601 to the second, with the zone's offset at that moment. */
export function formatInstant(zone: Zone, at: number): string {
  const minutes = offsetAt(zone, at);
  const wall = new Date(at + minutes * MINUTE_MS).toISOString().slice(0, 19);
  return `${wall}${minutes < 0 ? '-' : '+'}${clockOfMinutes(Math.abs(minutes))}`;
}
