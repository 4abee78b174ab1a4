import { spawnSync } from 'node:child_process';
import { installIfNeeded } from './lib/install.mjs';
import { fail, runExpo } from './lib/run.mjs';

const works = (command, flag) => spawnSync(command, [flag]).status === 0;

if (!works('xcodebuild', '-version'))
  fail('Building for an iPhone needs a Mac with Xcode; see docs/phone.md.');
if (!works('pod', '--version'))
  fail('CocoaPods is missing. Install it with "brew install cocoapods".');
if (!process.env.LIGHT_TIMER_IOS_ID)
  fail('Apple needs an app id that is yours alone. Run, with your own name: LIGHT_TIMER_IOS_ID=home.yourname.lighttimer npm run ios');

await installIfNeeded();
await runExpo(['prebuild', '--platform', 'ios', '--clean']);
await runExpo(['run:ios', '--configuration', 'Release', '--no-bundler', '--device', ...process.argv.slice(2)]);
