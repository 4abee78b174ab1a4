import type { TestSwitchOptions } from '.';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { startTestSwitch, switchClient } from '.';

export const PASSWORD = 'test-password';

const cleanUps: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse())
    await cleanUp();
});

/** Everything made here lasts until the end of the test. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'light-timer-test-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

export async function aSwitch(options?: TestSwitchOptions) {
  const lamp = await startTestSwitch(options);
  cleanUps.push(lamp.stop);
  return lamp;
}

export async function eventually(check: () => unknown, triesLeft = 600): Promise<void> {
  try {
    await check();
  }
  catch (error) {
    if (triesLeft === 0)
      throw error;
    await setTimeout(25);
    await eventually(check, triesLeft - 1);
  }
}

type RunOptions = { env?: Record<string, string | undefined>; input?: string; shellPrefix?: string };

/** Builds the program for the calling test file, apart from dist/. */
export function builtProgram() {
  const folder = mkdtempSync(join(tmpdir(), 'light-timer-build-'));
  const cli = join(folder, 'cli.js');
  const builder = JSON.stringify(pathToFileURL(join(__dirname, '../../build.mjs')));
  beforeAll(() => execFileSync(process.execPath, ['-e', `import(${builder}).then(built => built.buildSwitch(process.argv[1]))`, folder]));
  afterAll(() => rmSync(folder, { recursive: true }));
  const environment = (env: RunOptions['env']) => ({ ...process.env, LIGHT_TIMER_PASSWORD: PASSWORD, ...env });

  return {
    folder,
    run: (args: string[], { env, input }: RunOptions = {}) =>
      spawnSync(process.execPath, [cli, ...args], { env: environment(env), input, encoding: 'utf8', timeout: 20_000 }),
    /** Resolves once it has printed an address. */
    async start(args: string[], { env, shellPrefix }: RunOptions = {}) {
      const [command, ...rest] = [...shellPrefix ? ['sh', '-c', `${shellPrefix}; exec "$@"`, 'sh'] : [], process.execPath, cli, ...args];
      const child = spawn(command!, rest, { env: environment(env), stdio: ['ignore', 'pipe', 'pipe'] });
      const exited = once(child, 'exit');
      const end = async (signal: NodeJS.Signals) => {
        child.kill(signal);
        return (await exited)[0];
      };
      cleanUps.push(() => end('SIGKILL'));
      let printed = '';
      child.stdout.on('data', chunk => printed += chunk);
      child.stderr.on('data', chunk => printed += chunk);
      await eventually(() => expect(printed).toContain('http://'));
      const [url] = /http:\/\/[\d.:]+/.exec(printed)!;
      return { url, printed, end, ...switchClient(url, PASSWORD) };
    },
  };
}
