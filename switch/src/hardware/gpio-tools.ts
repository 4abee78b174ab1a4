import type { Readable } from 'node:stream';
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
  /** Resolves, with its last words, once it has gone. */
  ended: Promise<string>;
  isAlive: () => boolean;
  release: () => Promise<void>;
};

const QUERY_TIMEOUT_MS = 3000;

function reasonOf(tool: string, error: unknown): string {
  return codeOf(error) === 'ENOENT' ? `${tool} is not installed. Install the gpiod package.` : messageOf(error);
}

function firstLine(text: string): string {
  return text.trim().split('\n')[0]!;
}

async function query(tool: string, args: string[], silentFailure: string): Promise<string> {
  try {
    return (await promisify(execFile)(tool, args, { timeout: QUERY_TIMEOUT_MS, env: process.env })).stdout;
  }
  catch (error) {
    const { stderr = '' } = error as { stderr?: string };
    throw new Error(typeof codeOf(error) === 'string' ? reasonOf(tool, error) : firstLine(stderr) || silentFailure);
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
  const child = spawn(tool, args, { stdio: ['ignore', 'pipe', 'pipe'], env: process.env });
  let complaint = '';
  let isAlive = true;
  child.stderr.on('data', chunk => complaint ||= firstLine(String(chunk)));
  child.on('error', error => complaint = reasonOf(tool, error));
  child.on('exit', () => isAlive = false);
  const ended = new Promise<string>((resolve) => {
    child.on('close', () => {
      isAlive = false;
      resolve(complaint || `${tool} stopped.`);
    });
  });
  return {
    output: child.stdout,
    ended,
    isAlive: () => isAlive,
    async release() {
      // The tools have nothing to tidy up: the kernel frees the line.
      child.kill('SIGKILL');
      await ended;
    },
  };
}
