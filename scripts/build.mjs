import { build } from './lib/build.mjs';
import { installIfNeeded } from './lib/install.mjs';

// `prepare` runs inside an install, and must not start another.
if (process.env.npm_lifecycle_event !== 'prepare')
  await installIfNeeded();
await build();
