import { faultsInBundle } from './bundle-sources.mjs';

const CLEAN = [
  '/protocol/src/window.ts',
  '/app/src/features/solar/sunrise-row.tsx',
  '/app/src/features/switch/detail.tsx',
  '/node_modules/react-native/Libraries/Components/Switch/Switch.js',
];

it('passes the app’s own solar and switch screens', () => {
  expect(faultsInBundle(CLEAN)).toEqual([]);
});

it.each([
  '/switch/src/schedule/pattern.ts',
  '../switch/src/controller.ts',
  '/node_modules/astronomy-engine/astronomy.js',
  '/app/node_modules/suncalc/suncalc.js',
  '/node_modules/@scope/solar-times/index.js',
])('finds %s', (source) => {
  expect(faultsInBundle([...CLEAN, source])).toEqual([`it holds ${source}`]);
});

it('does not pass a map whose paths it cannot read', () => {
  expect(faultsInBundle(['/home/me/lamps/protocol/src/window.ts'])).toHaveLength(1);
});
