import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeUnlessCurrent } from './stamp.mjs';

let root;
const write = (path, text) => writeFileSync(join(root, path), text);

async function rebuilds(make = () => write('out', '')) {
  const spy = jest.fn(make);
  await makeUnlessCurrent(root, { name: 'part', inputs: ['src'], outputs: ['out'], make: spy });
  return spy.mock.calls.length > 0;
}

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'stamp-'));
  mkdirSync(join(root, 'src/deep'), { recursive: true });
  write('src/deep/a.ts', 'a');
  await rebuilds();
});
afterEach(() => rmSync(root, { recursive: true }));

it.each([
  ['a file is edited', true, () => write('src/deep/a.ts', 'b')],
  ['a file is added', true, () => write('src/b.ts', '')],
  ['a file is renamed', true, () => renameSync(join(root, 'src/deep/a.ts'), join(root, 'src/deep/a.web.ts'))],
  ['the output is gone', true, () => rmSync(join(root, 'out'))],
  ['a file is saved unchanged', false, () => write('src/deep/a.ts', 'a')],
  ['a test is added', false, () => write('src/a.test.tsx', '')],
])('when %s, builds again: %s', async (_, expected, change) => {
  change();
  expect(await rebuilds()).toBe(expected);
  expect(await rebuilds()).toBe(false);
});

it('does not trust what a failed build left, even once the edit is undone', async () => {
  write('src/deep/a.ts', 'broken');
  await expect(rebuilds(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  write('src/deep/a.ts', 'a');
  expect(await rebuilds()).toBe(true);
});
