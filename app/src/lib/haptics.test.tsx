import ExpoHaptics from 'expo-haptics/src/ExpoHaptics';
import { haptics } from './haptics';

jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  __esModule: true,
  default: { impactAsync: jest.fn(), notificationAsync: jest.fn() },
}));

it('gives each kind of feedback its own effect', () => {
  haptics.tap();
  haptics.success();
  haptics.failure();
  expect(ExpoHaptics.impactAsync.mock.calls).toEqual([['light']]);
  expect(ExpoHaptics.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});
