import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from './build.mjs';
import { faultsInBundle } from './bundle-sources.mjs';
import { exportApp } from './expo-export.mjs';
import { fail, runTool, say } from './run.mjs';

export async function lint(args = []) {
  await runTool('eslint', ['--max-warnings', '0', ...args]);
}

export async function checkTypes() {
  await runTool('tsc', []);
  await runTool('tsc', ['-p', 'app']);
}

export async function checkPhoneBundles() {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const exported = await exportApp(['--platform', 'android', '--platform', 'ios', '--source-maps', ...bytecode]);

  for (const platform of ['android', 'ios']) {
    const folder = join(exported, '_expo', 'static', 'js', platform);
    const sources = readdirSync(folder)
      .filter(name => name.endsWith('.map'))
      .flatMap(name => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
    const faults = faultsInBundle(sources);
    if (faults.length > 0)
      fail(faults.map(fault => `The ${platform} bundle is wrong: ${fault}.`).join('\n'));
    say(`${platform}: ${sources.length} modules, none from switch/ or a solar library`);
  }
}

export async function prepareBrowserRun() {
  await build();
  await runTool('tsx', ['scripts/install-browser.ts']);
}
