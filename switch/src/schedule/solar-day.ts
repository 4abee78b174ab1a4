import type { Almanac, Day, Position, SolarEvent, Zone } from '@light-timer/protocol';
import type { AstroTime } from 'astronomy-engine';
import { instantOfWallTime, isDawnEvent, MINUTE_MS } from '@light-timer/protocol';
import { Body, Observer, SearchAltitude, SearchHourAngle } from 'astronomy-engine';
import { BoundedMap } from '../lib/bounded-map';

type SolarDay = { noon: AstroTime } & Partial<Record<SolarEvent, number | null>>;

/** Degrees of the Sun's centre above the horizon. */
const ALTITUDES: Record<SolarEvent, number> = {
  astroDawn: -18,
  nauticalDawn: -12,
  civilDawn: -6,
  sunrise: -0.8333,
  sunset: -0.8333,
  civilDusk: -6,
  nauticalDusk: -12,
  astroDusk: -18,
};

const CACHED_DAYS = 800;

/** Dawn lies in the half day before the date's solar noon, and dusk in the half day after. */
function findEvent(observer: Observer, noon: AstroTime, event: SolarEvent): number | null {
  const rising = isDawnEvent(event) ? 1 : -1;
  const found = SearchAltitude(Body.Sun, observer, rising, noon, -rising / 2, ALTITUDES[event]);
  return found && Math.round(found.date.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Finds each event when it is first asked for. */
export function createAlmanac(position: Position | null, zone: Zone): Almanac {
  if (!position)
    return { zone, eventOn: () => null };
  const observer = new Observer(position.latitude, position.longitude, 0);
  const days = new BoundedMap<Day, SolarDay>(CACHED_DAYS);
  return {
    zone,
    eventOn(day, event) {
      if (!days.has(day))
        days.set(day, { noon: SearchHourAngle(Body.Sun, observer, 0, new Date(instantOfWallTime(zone, day, 0))).time });
      const known = days.get(day)!;
      if (known[event] === undefined)
        known[event] = findEvent(observer, known.noon, event);
      return known[event];
    },
  };
}
