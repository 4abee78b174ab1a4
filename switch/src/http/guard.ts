import type { Doorkeeper } from './doorkeeper';
import type { Call, Handler } from './exchange';
import { Buffer } from 'node:buffer';
import { API_PATH } from '@light-timer/protocol';
import { Refusal } from '../lib/errors';
import { refuse } from './exchange';

const LOOPBACK_ADDRESS = /^(?:::1$|(?:::ffff:)?127\.)/;

/** Only a proxy on this machine is believed about who its client is. */
export function clientOf(address: string, forwardedFor: string | undefined): string {
  return (forwardedFor && LOOPBACK_ADDRESS.test(address) && forwardedFor.split(',').at(-1)!.trim()) || address;
}

function passwordOf(call: Call): string {
  const encoded = /^basic +(\S+)$/i.exec(call.headers.authorization ?? '')?.[1] ?? '';
  const credentials = Buffer.from(encoded, 'base64').toString();
  const colon = credentials.indexOf(':');
  return colon < 0 ? '' : credentials.slice(colon + 1);
}

/** Checks for the right switch (409), then a lockout (429), then the password (401). */
export function guard(handler: Handler, deviceId: string, doorkeeper: Doorkeeper): Handler {
  return async (call) => {
    if ((call.headers['x-device-id'] || deviceId) !== deviceId)
      throw new Refusal('wrongSwitch', 'A different switch answers at this address.');
    if (call.path === `${API_PATH}/id` || !call.path.startsWith(API_PATH))
      return handler(call);

    const client = clientOf(call.address, call.headers['x-forwarded-for'] as string | undefined);
    if (doorkeeper.secondsLockedOut(client) === 0) {
      const password = passwordOf(call);
      if (!password)
        throw new Refusal('wrongPassword', 'This call needs the switch\'s password.');
      const verdict = doorkeeper.knows(password) ? 'right' : await doorkeeper.judge(client, password);
      if (verdict === 'right')
        return handler(call);
      if (verdict === 'wrong')
        throw new Refusal('wrongPassword', 'Wrong password');
    }
    const reply = refuse(new Refusal('tooManyTries', 'Too many wrong passwords. Try again in a minute.'));
    reply.headers['Retry-After'] = String(doorkeeper.secondsLockedOut(client));
    return reply;
  };
}
