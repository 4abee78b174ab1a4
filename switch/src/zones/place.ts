import type { Almanac, Position } from '@light-timer/protocol';
import { createAlmanac } from '../schedule/solar-day';
import { loadNodeZone, nodeZoneName, nodeZoneNames } from './node-zones';
import { loadSystemZone, systemZoneName, systemZoneNames, zoneFileStamp } from './system-zones';

/** Where a switch is. Its almanac is right for well over a year either side of `from` and `to`. */
export type Place = {
  position: Position | null;
  timeZone: string;
  almanac: Almanac;
  from: number;
  to: number;
  stamp: string;
};

export function zoneNames(): string[] {
  return [...new Set([...systemZoneNames() ?? nodeZoneNames(), 'UTC'])].sort();
}

/** `europe/amsterdam` would miss the system's file, and be read from Node's older data. */
export function properZoneName(name: string): string {
  return zoneNames().find(known => known.toLowerCase() === name.toLowerCase()) ?? name;
}

/** Null if there is no such zone. */
export function loadPlace(position: Position | null, timeZone: string, around: number): Place | null {
  const year = new Date(around).getUTCFullYear();
  const years = { first: year - 2, last: year + 3 };
  const stamp = zoneFileStamp(timeZone);
  const zone = loadSystemZone(timeZone, years) ?? loadNodeZone(timeZone, years);
  return zone && {
    position,
    timeZone,
    almanac: createAlmanac(position, zone),
    from: Date.UTC(year - 1, 11),
    to: Date.UTC(year + 2, 0),
    stamp,
  };
}

/** The system's zone, without a position. */
export function loadSystemPlace(around: number): Place {
  const name = systemZoneName();
  return (name === null ? null : loadPlace(null, name, around))
    ?? loadPlace(null, nodeZoneName() ?? 'UTC', around)
    ?? loadPlace(null, 'UTC', around)!;
}

export function covers(place: Place, at: number): boolean {
  return at >= place.from && at < place.to;
}

export function hasNewZoneData(place: Place): boolean {
  return place.stamp !== zoneFileStamp(place.timeZone);
}

/** The same place with its zone read afresh, or with the offsets it had if the zone has gone from the system. */
export function reloadPlace(place: Place, around: number): Place {
  return loadPlace(place.position, place.timeZone, around)
    ?? { ...place, from: -Infinity, to: Infinity, stamp: zoneFileStamp(place.timeZone) };
}
