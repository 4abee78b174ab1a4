import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NOWHERE = join(tmpdir(), 'no-such-folder');

it.each([
  ['android', { ANDROID_HOME: NOWHERE }, 'no Android SDK'],
  ['android', { ANDROID_HOME: __dirname, JAVA_HOME: NOWHERE }, 'no Java development kit'],
  ['ios', { PATH: NOWHERE }, 'needs a Mac with Xcode'],
])('npm run %s names the missing tool in one line', (platform, env, message) => {
  const { status, stderr } = spawnSync(process.execPath, [join(__dirname, `${platform}.mjs`)], { env: { ...process.env, ...env }, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
});
