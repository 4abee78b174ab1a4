import { phone } from '@/testing/phone';
import { readPhonePosition } from './phone-position';

afterEach(() => jest.useRealTimers());

it('asks for permission when called, and gives position and zone', async () => {
  phone.location.position = { latitude: 0, longitude: -74 };
  expect(phone.location.timesAsked).toBe(0);
  expect(await readPhonePosition()).toEqual({ kind: 'found', latitude: 0, longitude: -74, timeZone: 'Europe/Amsterdam' });
  expect(phone.location.timesAsked).toBe(1);
});

it('reports a denial', async () => {
  phone.location.grantsPermission = false;
  expect(await readPhonePosition()).toEqual({ kind: 'denied' });
});

it('reports that location is off, without asking', async () => {
  phone.location.servicesOn = false;
  expect(await readPhonePosition()).toEqual({ kind: 'servicesOff' });
  expect(phone.location.timesAsked).toBe(0);
});

it('waits ten seconds for a fix and no longer', async () => {
  jest.useFakeTimers();
  phone.location.position = null;
  const settled = jest.fn();
  readPhonePosition().then(settled);
  await jest.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith({ kind: 'noFix' });
});

it.each(['position', 'servicesOn'])('reports no fix when the phone fails to give %s', async (fact) => {
  Object.defineProperty(phone.location, fact, {
    get() {
      throw new Error('Play services are missing');
    },
  });
  expect(await readPhonePosition()).toEqual({ kind: 'noFix' });
});
