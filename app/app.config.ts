import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** Apple lets only one account sign a given id, so each owner who builds for an iPhone sets their own. */
const IOS_ID = process.env.LIGHT_TIMER_IOS_ID || 'home.smartlighttimer.app';

/** The hosts that the app calls local. NSAllowsLocalNetworking adds `.local` and dotless names. */
const LOCAL_SUFFIXES = ['lan', 'home.arpa', 'fritz.box'];
const LOCAL_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16', '100.64.0.0/10', 'fc00::/7', 'fe80::/10'];

/** Added by the template or a library, for things that the app does not do. */
const UNUSED_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Smart Light Timer',
  slug: 'smart-light-timer',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IOS_ID,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'The app talks to your lamp switches over your home network.',
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: Object.fromEntries([
          ...LOCAL_SUFFIXES.map(suffix => [suffix, { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true }]),
          ...LOCAL_RANGES.map(range => [range, { NSExceptionAllowsInsecureHTTPLoads: true }]),
        ]),
      },
    },
  },
  android: {
    package: 'home.smartlighttimer.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1B1B1B',
    },
    // Targeting Android 17 (API 37) will need ACCESS_LOCAL_NETWORK, declared and requested. Declaring it earlier blocks the LAN.
    blockedPermissions: UNUSED_PERMISSIONS.map(name => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Android cannot allow http by address range. The app itself refuses it for hosts that are not local.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-location', {
      locationWhenInUsePermission: 'Your rough position tells a switch when the sun rises and sets. It is sent only to that switch.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#F9FAFB', dark: { backgroundColor: '#09090B', image: './assets/splash.png' } }],
    './config/with-owner-signing.ts',
  ],
  experiments: { reactCompiler: true },
};

export default config;
