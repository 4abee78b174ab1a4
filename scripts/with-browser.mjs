// Runs the tool named in the arguments once there is a current build and a browser.
import { prepareBrowserRun } from './lib/checks.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { runTool } from './lib/run.mjs';

const [tool, ...args] = process.argv.slice(2);

await installIfNeeded();
await prepareBrowserRun();
await runTool(tool, args);
