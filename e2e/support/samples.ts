export const NOON = '2027-01-08T12:00:00+01:00';

export const AMSTERDAM = { latitude: 52.3676, longitude: 4.9041, timeZone: 'Europe/Amsterdam' };
export const HELSINKI = { latitude: 60.1699, longitude: 24.9384, timeZone: 'Europe/Helsinki' };
export const REYKJAVIK = { latitude: 64.1466, longitude: -21.9426, timeZone: 'Atlantic/Reykjavik' };
export const TROMSO = { latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo' };

/** A point from "23:00", "sunset" or "sunset+15". */
function point(text: string) {
  const [, event, offset] = /^([a-z]+)([+-]\d+)?$/i.exec(text) ?? [];
  return event ? { kind: 'solar', event, offsetMin: Number(offset ?? 0) } : { kind: 'clock', clock: text };
}

export function rule(start: string, end: string, rest: object = {}) {
  return { name: '', enabled: true, weekdays: [1, 2, 3, 4, 5, 6, 7], start: point(start), end: point(end), action: { type: 'steady' }, ...rest };
}

export const RANDOM = { type: 'random', onMinMax: [10, 40], offMinMax: [5, 20] };
