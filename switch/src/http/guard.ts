import type { Context, MiddlewareHandler } from 'hono';
import type { Doorkeeper } from './doorkeeper';
import type { Env } from './exchange';
import { Buffer } from 'node:buffer';
import { API_PATH } from '@light-timer/protocol';
import { Refusal } from '../lib/errors';
import { refuse } from './exchange';

const LOOPBACK_ADDRESS = /^(?:::1$|(?:::ffff:)?127\.)/;

/** Only a proxy on this machine is believed about who its client is. */
export function clientOf(address: string, forwardedFor: string | undefined): string {
  return (forwardedFor && LOOPBACK_ADDRESS.test(address) && forwardedFor.split(',').at(-1)!.trim()) || address;
}

function passwordOf(c: Context<Env>): string {
  const encoded = /^basic +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1] ?? '';
  const credentials = Buffer.from(encoded, 'base64').toString();
  const colon = credentials.indexOf(':');
  return colon < 0 ? '' : credentials.slice(colon + 1);
}

/** Checks for the right switch (409), then a lockout (429), then the password (401). */
export function guard(deviceId: string, doorkeeper: Doorkeeper): MiddlewareHandler<Env> {
  return async (c, next) => {
    if ((c.req.header('x-device-id') || deviceId) !== deviceId)
      return refuse(c, new Refusal('wrongSwitch', 'A different switch answers at this address.'));
    if (c.req.path === `${API_PATH}/id`)
      return next();

    const client = clientOf(c.env.incoming?.socket.remoteAddress ?? '127.0.0.1', c.req.header('x-forwarded-for'));
    if (doorkeeper.secondsLockedOut(client) === 0) {
      const password = passwordOf(c);
      if (!password)
        return refuse(c, new Refusal('wrongPassword', 'This call needs the switch\'s password.'));
      const verdict = doorkeeper.knows(password) ? 'right' : await doorkeeper.judge(client, password);
      if (verdict === 'right')
        return next();
      if (verdict === 'wrong')
        return refuse(c, new Refusal('wrongPassword', 'Wrong password'));
    }
    const refusal = new Refusal('tooManyTries', 'Too many wrong passwords. Try again in a minute.');
    return refuse(c, refusal, { 'Retry-After': String(doorkeeper.secondsLockedOut(client)) });
  };
}
