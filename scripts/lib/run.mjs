import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = join(ROOT, 'app');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT = process.ppid;

/** To standard error, which leaves standard output to the likes of `npm pack --json`. */
export function say(message) {
  console.error(message);
}

export function fail(message) {
  say(message);
  process.exit(1);
}

/** Runs a program to its end. If it fails, or this script is told to stop, the script ends with it. */
export async function run(command, args, { env, ...options } = {}) {
  const spawnOptions = { cwd: ROOT, stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env }, ...options };
  const child = options.shell ? spawn([command, ...args].join(' '), spawnOptions) : spawn(command, args, spawnOptions);
  const passOn = signal => child.kill(signal);
  STOP_SIGNALS.forEach(signal => process.on(signal, passOn));
  // Killing npm ends only the shell between it and this script.
  const orphanWatch = setInterval(() => process.ppid !== PARENT && passOn('SIGTERM'), 500);
  const [code] = await once(child, 'exit').catch(error => fail(`Could not run ${command}: ${error.message}`));
  clearInterval(orphanWatch);
  STOP_SIGNALS.forEach(signal => process.off(signal, passOn));
  if (code !== 0 || child.killed)
    process.exit(code ?? 1);
}

const PACKAGE_OF_TOOL = { playwright: '@playwright/test', tsc: 'typescript' };

/** Runs an installed tool with this Node, so that Windows needs no shell and arguments arrive as they are. */
export function runTool(name, args, options) {
  const require = createRequire(join(APP, 'package.json'));
  const manifest = require.resolve(`${PACKAGE_OF_TOOL[name] ?? name}/package.json`);
  const { bin } = require(manifest);
  return run(process.execPath, [join(dirname(manifest), bin[name] ?? bin), ...args], options);
}

export function runExpo(args, options) {
  return runTool('expo', args, { cwd: APP, ...options });
}
