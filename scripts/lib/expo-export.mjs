import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from './run.mjs';

/** Runs `expo export` into a folder that lasts until this script ends, and returns that folder. */
export async function exportApp(args) {
  mkdirSync(join(ROOT, '.cache'), { recursive: true });
  const folder = mkdtempSync(join(ROOT, '.cache', 'export-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  // Expo lists every asset on standard output; its errors go to standard error.
  await runExpo(['export', ...args, '--output-dir', folder], { stdio: ['ignore', 'ignore', 'inherit'] });
  return folder;
}
