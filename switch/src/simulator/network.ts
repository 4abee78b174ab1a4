import type { Handler } from '../http/exchange';
import { setTimeout } from 'node:timers/promises';
import { oneOf } from '@light-timer/protocol';
import * as z from 'zod/mini';

const MAX_DELAY_MS = 600_000;
const delayError = { error: `must be a number from 0 to ${MAX_DELAY_MS}` };

export const NETWORK_STATES = ['online', 'offline', 'silent', 'loseAnswers'] as const;

export const networkSchema = z.object({
  state: oneOf(NETWORK_STATES),
  delayMs: z.optional(z.number(delayError).check(z.gte(0, delayError), z.lte(MAX_DELAY_MS, delayError))),
}, { error: 'must be a JSON object' });
export type Network = z.infer<typeof networkSchema>;

/** The API as seen across a network in the given state. */
export function across({ state, delayMs }: Network, api: Handler): Handler {
  return async (request, bindings) => {
    if (state === 'offline' && !bindings.incoming)
      throw new TypeError('The connection was reset.');
    if (state === 'offline')
      bindings.incoming!.socket.resetAndDestroy();
    if (state === 'offline' || state === 'silent')
      return new Promise(() => {});

    const response = await api(request, bindings);
    // A browser would not send the request itself without the answer to its preflight.
    if (request.method === 'OPTIONS')
      return response;
    if (delayMs)
      await setTimeout(delayMs, undefined, { ref: false });
    return state === 'loseAnswers' ? new Promise(() => {}) : response;
  };
}
