import { copyFileSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp } from './expo-export.mjs';
import { APP, ROOT, say } from './run.mjs';
import { makeUnlessCurrent } from './stamp.mjs';

const SHARED_INPUTS = ['protocol', 'package.json', 'package-lock.json', 'scripts/lib'];

const SWITCH = {
  name: 'switch',
  inputs: ['switch', ...SHARED_INPUTS],
  outputs: ['dist/cli.js'],
  async make() {
    say('Building the switch program…');
    const { buildSwitch } = await import('../../switch/build.mjs');
    await buildSwitch();
  },
};

const WEB_APP = {
  name: 'web',
  inputs: ['app', ...SHARED_INPUTS],
  outputs: ['dist/web/index.html'],
  async make() {
    say('Building the app for the browser…');
    const exported = await exportApp(['--platform', 'web']);
    copyFileSync(join(APP, 'assets', 'Inter-LICENSE.txt'), join(exported, 'Inter-LICENSE.txt'));
    // Moved in only when whole, so that a failed build leaves the last good one.
    mkdirSync(join(ROOT, 'dist'), { recursive: true });
    rmSync(join(ROOT, 'dist', 'web'), { recursive: true, force: true });
    renameSync(exported, join(ROOT, 'dist', 'web'));
  },
};

export async function build() {
  await makeUnlessCurrent(ROOT, SWITCH);
  await makeUnlessCurrent(ROOT, WEB_APP);
}
