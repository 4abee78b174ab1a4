import { checkPhoneBundles, checkTypes, lint, prepareBrowserRun } from './lib/checks.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { runTool, say } from './lib/run.mjs';

const STEPS = {
  'Lint': lint,
  'Types': checkTypes,
  'Build': prepareBrowserRun,
  'Unit and screen tests': () => runTool('jest', ['--maxWorkers=2']),
  'Android and iOS bundles': checkPhoneBundles,
  'Browser tests': () => runTool('playwright', ['test']),
};

await installIfNeeded();
for (const [title, step] of Object.entries(STEPS)) {
  say(`\n== ${title}`);
  await step();
}
say('\nAll checks passed.');
