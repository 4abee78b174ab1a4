import { lint } from './lib/checks.mjs';
import { installIfNeeded } from './lib/install.mjs';

await installIfNeeded();
await lint(process.argv.slice(2));
