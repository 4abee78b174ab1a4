import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { setUpTests } from 'react-native-reanimated';
import { Uniwind } from 'uniwind';
import { resetPhone } from './phone';
import 'react-native-gesture-handler/jestSetup';

const mockFakes = () => jest.requireActual('./fake-modules');

jest.mock('@react-native-community/netinfo', () => mockFakes().netInfo);
jest.mock('react-native/Libraries/AppState/AppState', () => ({ __esModule: true, default: mockFakes().appState }));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({ __esModule: true, default: mockFakes().nativeSecureStore }));
jest.mock('expo-sharing', () => mockFakes().sharing);
jest.mock('expo-document-picker', () => mockFakes().documentPicker);
jest.mock('expo-location', () => ({ ...jest.requireActual('expo-location'), ...mockFakes().location }));
jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), ...mockFakes().localization }));
jest.mock('expo/fetch', () => ({ fetch: (url, init) => globalThis.fetch(url, init) }));

// MMKV keeps its data in memory under Jest, once its native bridge is out of the way.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

// Nothing is laid out here, so the list is told of a 390 × 844 screen with rows of 80.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// There are no native views for a sheet to find its scrolling part among.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// A sheet neither opens nor closes until it knows its size.
jest.mock('@gorhom/bottom-sheet/src/hooks/useAnimatedLayout', () => ({
  useAnimatedLayout: () => jest.requireActual('react-native-reanimated').useSharedValue({
    window: { width: 390, height: 844 },
    rawContainerHeight: 844,
    containerHeight: 844,
    containerOffset: { top: 0, bottom: 0, left: 0, right: 0 },
    handleHeight: 24,
    footerHeight: 0,
    contentHeight: 300,
  }),
}));

// Metro would compile the theme's colours in. Drawings and animations need their values.
const stylesheet = readFileSync(join(__dirname, '../global.css'), 'utf8');
for (const [, theme, body] of stylesheet.matchAll(/@variant (light|dark) \{([^}]*)\}/g))
  Uniwind.updateCSSVariables(theme, Object.fromEntries(Array.from(body.matchAll(/(--[\w-]+): ([^;]+);/g), match => match.slice(1))));

globalThis.fetch = globalThis.nodeFetch;
setUpTests();
// Screens wait for a real switch, on a machine that may be busy.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  resetPhone();
  [...Paths.document.list(), ...Paths.cache.list()].forEach(entry => entry.delete());
});
