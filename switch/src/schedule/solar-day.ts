import type { Almanac, Day, Position, SolarEvent, Zone } from '@light-timer/protocol';
import { instantOfWallTime, isDawnEvent, MINUTE_MS, SOLAR_EVENTS } from '@light-timer/protocol';
import { Body, Observer, SearchAltitude, SearchHourAngle } from 'astronomy-engine';
import { BoundedMap } from '../lib/bounded-map';

type SolarDay = Record<SolarEvent, number | null>;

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
function solarDay(position: Position, zone: Zone, day: Day): SolarDay {
  const observer = new Observer(position.latitude, position.longitude, 0);
  const noon = SearchHourAngle(Body.Sun, observer, 0, new Date(instantOfWallTime(zone, day, 0))).time;
  return Object.fromEntries(SOLAR_EVENTS.map((event) => {
    const rising = isDawnEvent(event) ? 1 : -1;
    const found = SearchAltitude(Body.Sun, observer, rising, noon, -rising / 2, ALTITUDES[event]);
    return [event, found && Math.round(found.date.getTime() / MINUTE_MS) * MINUTE_MS];
  })) as SolarDay;
}

export function createAlmanac(position: Position | null, zone: Zone): Almanac {
  const days = new BoundedMap<Day, SolarDay>(CACHED_DAYS);
  return {
    zone,
    eventOn(day, event) {
      if (!position)
        return null;
      if (!days.has(day))
        days.set(day, solarDay(position, zone, day));
      return days.get(day)![event];
    },
  };
}
