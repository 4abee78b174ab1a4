import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import { nullUnlessWithin } from './null-unless-within';

/** expo-location has no time limit of its own. */
const FIX_LIMIT_MS = 10_000;
/** A few kilometres move sunset by seconds. `maximumAge` is for browsers, which would otherwise answer with a fix of any age. */
const FIX_OPTIONS = { accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false, maximumAge: 0 };

export type PhonePosition
  = | { kind: 'found'; latitude: number; longitude: number; timeZone: string | null }
    | { kind: 'denied' | 'servicesOff' | 'noFix' };

async function locate(): Promise<PhonePosition> {
  // First, because iOS answers "denied" to every app while location is off.
  if (!await Location.hasServicesEnabledAsync())
    return { kind: 'servicesOff' };

  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED)
    return { kind: 'denied' };

  const fix = await nullUnlessWithin(FIX_LIMIT_MS, () => Location.getCurrentPositionAsync(FIX_OPTIONS));
  if (!fix)
    return { kind: 'noFix' };

  const { latitude, longitude } = fix.coords;
  return { kind: 'found', latitude, longitude, timeZone: getCalendars()[0].timeZone };
}

/** Asks for permission, then for the phone's rough position. Never rejects. */
export function readPhonePosition(): Promise<PhonePosition> {
  return locate().catch(() => ({ kind: 'noFix' }));
}
