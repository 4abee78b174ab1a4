import { build } from './lib/build.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { run } from './lib/run.mjs';

await installIfNeeded();
await build();
await run(process.execPath, ['dist/cli.js', 'demo', ...process.argv.slice(2)]);
