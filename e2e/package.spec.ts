import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { version } from '../package.json';
import { switchClient } from '../switch/src/testing';

const ROOT = join(__dirname, '..');
const PASSWORD = 'packed-password';

let folder: string;
const running = new Set<() => Promise<unknown>>();
const installed = (path: string) => join(folder, 'node_modules/smart-light-timer', path);
const shell = (command: string) => execSync(command, { cwd: folder, encoding: 'utf8', stdio: 'pipe' });
const filesIn = (path: string) => readdirSync(path, { recursive: true }).sort();

async function start(args: string[], ready: RegExp) {
  const child = spawn(process.execPath, [installed('dist/cli.js'), ...args], { cwd: folder, env: { ...process.env, NODE_PATH: '', LIGHT_TIMER_PASSWORD: PASSWORD } });
  const exited = once(child, 'exit');
  running.add(() => {
    child.kill();
    return exited;
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => output += chunk);
  await expect.poll(() => output).toMatch(ready);
  return ready.exec(output)!.groups!;
}

test.describe('the packed file, installed outside the checkout', () => {
  test.describe.configure({ mode: 'default' });

  test.beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'light-timer-package-'));
    execSync(`npm pack --ignore-scripts --pack-destination "${folder}"`, { cwd: ROOT, stdio: 'pipe' });
    writeFileSync(join(folder, 'package.json'), '{}');
    shell(`npm install --offline --no-audit ./smart-light-timer-${version}.tgz`);
  });

  test.afterAll(async () => {
    await Promise.all(Array.from(running, stop => stop()));
    rmSync(folder, { recursive: true });
  });

  test('is the whole build with its licences, and brings no other package', () => {
    expect(readdirSync(join(folder, 'node_modules')).filter(name => !name.startsWith('.'))).toEqual(['smart-light-timer']);
    expect(readdirSync(installed('.')).filter(name => name !== 'README.md').sort()).toEqual(['LICENSE', 'dist', 'package.json']);
    expect(filesIn(installed('dist'))).toEqual(filesIn(join(ROOT, 'dist')));
    expect(readFileSync(installed('dist/web/Inter-LICENSE.txt'), 'utf8')).toContain('SIL Open Font License');
    expect(readFileSync(installed('dist/smart-light-timer.service'), 'utf8')).toContain('ExecStart=');
  });

  test('answers --version and --help under its own name', () => {
    expect(shell('npm exec --offline -- smart-light-timer --version').trim()).toBe(version);
    expect(shell('npm exec --offline -- smart-light-timer --help')).toContain('Usage: smart-light-timer');
  });

  test('runs a switch that works out sunset and moves its relay', async () => {
    const { url } = await start(['switch', '--simulate', '--data-dir', 'data', '--port', '0'], /Listening on (?<url>\S+)\s/);
    const { api, sim } = switchClient(url, PASSWORD);
    await api('PUT', 'location', { latitude: 52.3676, longitude: 4.9041, timeZone: 'Europe/Amsterdam' });
    expect((await api('GET', 'solar?from=2027-06-21')).body.days[0].events.sunset).toBe('2027-06-21T22:06:00+02:00');
    await api('PUT', 'output', { output: 'on' });
    expect((await sim.relay()).on).toBe(true);
  });

  test('runs the demo: the app loads whole, and the printed password works', async ({ page }) => {
    const { url, address, password } = await start(
      ['demo', '--no-open', '--port', '0'],
      /Open the app: (?<url>\S+)\s.*?Local address +(?<address>\S+)\s+Password +(?<password>\S+)\s/s,
    );
    const missing: string[] = [];
    page.on('response', response => response.ok() || missing.push(response.url()));
    await page.goto(url);
    await expect(page.getByText('No switches yet')).toBeVisible();
    expect(missing).toEqual([]);
    expect((await switchClient(`http://${address}`, password).api('GET', 'state')).body.output).toBe('off');
  });
});
