import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Serves the built web app through the real `demo` command, for scripts that run outside Playwright's runner. */
export async function serveApp() {
  const demo = spawn(process.execPath, [join(__dirname, '../../dist/cli.js'), 'demo', '--no-open', '--port', '0'], { stdio: ['ignore', 'pipe', 'inherit'] });
  for await (const line of createInterface(demo.stdout)) {
    const url = /Open the app: (\S+)/.exec(line)?.[1];
    if (url)
      return { url, stop: () => void demo.kill() };
  }
  throw new Error('The demo did not start.');
}
