import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fail, ROOT, run, say } from './run.mjs';

/** npm writes this last, as its record of a finished install. */
const INSTALLED = join(ROOT, 'node_modules', '.package-lock.json');

const packagesIn = lockfile => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function isStale() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json')))
    .filter(([path, { optional }]) => path.includes('node_modules/') && !optional)
    .some(([path, { version }]) => !installed[path] || installed[path].version !== version || !existsSync(join(ROOT, path)));
}

export async function installIfNeeded() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19))
    fail(`Building needs Node 20.19 or newer, and this is ${process.versions.node}.`);

  const isMissing = !existsSync(INSTALLED);
  if (!isMissing && !isStale())
    return;
  say('Installing the packages. The first time takes a few minutes.');
  const command = isMissing ? ['ci'] : ['install', '--no-save'];
  await run('npm', [...command, '--include=dev', '--no-audit'], { shell: process.platform === 'win32' });
}
