import type { Zone } from '@light-timer/protocol';
import { execFileSync } from 'node:child_process';
import { readFileSync, readlinkSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { MINUTE_MS } from '@light-timer/protocol';

/** From the start of `first` to the end of `last`, in UTC. */
export type Years = { first: number; last: number };

/** Files in the zone folder that are no zones, or that count leap seconds. */
const NOT_A_ZONE = /^(?:posix\/|right\/|posixrules$|localtime$|Factory$)/;

function pathInZoneData(name: string): string {
  return resolve(process.env.TZDIR || '/usr/share/zoneinfo', name);
}

function minutesOfOffset(offset: string): number {
  const [hours = 0, minutes = 0, seconds = 0] = offset.match(/\d\d/g)!.map(Number);
  const size = Math.round(hours * 60 + minutes + seconds / 60);
  return offset.startsWith('-') ? 0 - size : size;
}

/** Each line of `zdump -i` has the local date and time just after a change, then the new offset. */
function zoneOfListing(listing: string, years: Years): Zone {
  return listing.split('\n').filter(line => line.includes('\t')).map((line) => {
    const [date, time, offset] = line.split('\t') as [string, string, string];
    const minutes = minutesOfOffset(offset);
    const from = date === '-'
      ? Date.UTC(years.first, 0)
      : Date.parse(`${date}T${`${time}:00`.slice(0, 5)}Z`) - minutes * MINUTE_MS;
    return { from, minutes };
  });
}

/** Null where the system has no such zone, or no `zdump` to read it with. */
export function loadSystemZone(name: string, years: Years): Zone | null {
  const path = pathInZoneData(name);
  try {
    // zdump takes any other file for UTC, without complaint.
    if (NOT_A_ZONE.test(name) || readFileSync(path).toString('latin1', 0, 4) !== 'TZif')
      return null;
    const listing = execFileSync('zdump', ['-i', '-c', `${years.first},${years.last + 1}`, path], {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    const zone = zoneOfListing(listing, years);
    return zone.length > 0 ? zone : null;
  }
  catch {
    return null;
  }
}

/** Changes when a system update replaces the zone's file. */
export function zoneFileStamp(name: string): string {
  try {
    const { ino, ctimeMs, size } = statSync(pathInZoneData(name));
    return `${ino}/${ctimeMs}/${size}`;
  }
  catch {
    return 'none';
  }
}

/** Every country's zones under their present names, or null where the system has no list. */
export function systemZoneNames(): string[] | null {
  try {
    const rows = readFileSync(pathInZoneData('zone.tab'), 'utf8').split('\n');
    return rows.filter(row => /^[A-Z]/.test(row)).map(row => row.split('\t')[2]!);
  }
  catch {
    return null;
  }
}

export function systemZoneName(): string | null {
  try {
    return (process.env.TZ || readlinkSync('/etc/localtime')).replace(/^:|^.*zoneinfo\//g, '');
  }
  catch {
    return null;
  }
}
