import type { Duplex, Readable } from 'node:stream';
import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';
import { codeOf, messageOf } from '../lib/errors';

/** A GPIO line by its name, such as GPIO17. */
export type Line = { name: string; activeLow: boolean };

/** How libgpiod's tools address a line: version 1 by chip and offset, version 2 by name. */
export type LineAddress = { version: 1; chip: string; offset: string } | { version: 2 };

/** A running `gpioset` or `gpiomon`, which holds its line for as long as it lives. */
export type Holder = {
  output: Readable;
  /** `gaveUp`: it exited with an error of its own, rather than being killed. */
  ended: Promise<{ reason: string; gaveUp: boolean }>;
  isAlive: () => boolean;
  release: () => Promise<void>;
};

const QUERY_TIMEOUT_MS = 3000;

/**
 * Becomes the tool, and kills it if our end of descriptor 3 closes without a word, as when this
 * process is killed. A tool left behind would keep the line from `off` and from the next start.
 */
const TETHER = '(read -r _ <&3 || kill -KILL $$) >/dev/null 2>&1 & exec "$@" 3<&-';

function firstLine(text: string): string {
  return text.trim().split('\n')[0]!;
}

async function query(tool: string, args: string[], silentFailure: string): Promise<string> {
  try {
    return (await promisify(execFile)(tool, args, { timeout: QUERY_TIMEOUT_MS, env: process.env })).stdout;
  }
  catch (error) {
    const { stderr = '' } = error as { stderr?: string };
    throw new Error(codeOf(error) === 'ENOENT' ? `${tool} is not installed. Install the gpiod package.` : firstLine(stderr) || silentFailure);
  }
}

export async function findLine(name: string): Promise<LineAddress> {
  if (!/ v1\./.test(await query('gpioset', ['--version'], 'gpioset does not run.')))
    return { version: 2 };
  const found = await query('gpiofind', [name], `there is no GPIO line named ${name}. List the lines with gpioinfo.`);
  const [chip, offset] = found.trim().split(' ') as [string, string];
  return { version: 1, chip, offset };
}

export function hold(tool: string, args: string[]): Holder {
  const child = spawn('/bin/sh', ['-c', TETHER, 'sh', tool, ...args], { stdio: ['ignore', 'pipe', 'pipe', 'pipe'], env: process.env });
  const tether = (child.stdio[3] as Duplex).on('error', () => {}).resume();
  let complaint = '';
  child.stderr!.on('data', chunk => complaint ||= firstLine(String(chunk)));
  child.on('error', error => complaint = messageOf(error));
  child.on('exit', () => tether.end('\n'));
  const ended: Holder['ended'] = new Promise((resolve) => {
    child.on('close', code => resolve({ reason: complaint || `${tool} stopped.`, gaveUp: Boolean(code) }));
  });
  return {
    output: child.stdout!,
    ended,
    isAlive: () => child.exitCode === null && child.signalCode === null,
    async release() {
      // The tools have nothing to tidy up: the kernel frees the line.
      child.kill('SIGKILL');
      await ended;
    },
  };
}
