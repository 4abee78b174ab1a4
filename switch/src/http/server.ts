import type { AddressInfo } from 'node:net';
import type { Handler } from './exchange';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { codeOf } from '../lib/errors';

export type ListenOptions = {
  /** All interfaces if absent. */
  host?: string;
  port: number;
  /** Swaps the global Request and Response for lighter ones: only for a process of our own. */
  ownsProcess?: boolean;
};

export type Listener = { port: number; close: () => Promise<void> };

/** Longer than the five minutes for which Android keeps an idle connection. */
const KEEP_ALIVE_MS = 6 * 60_000;

function explained(error: unknown, { host, port }: ListenOptions): unknown {
  const noSuchHost = `${host} is not an address of this machine. Check --host.`;
  const message = {
    EADDRINUSE: `Port ${port} is in use. Stop the program that has it, or choose another with --port.`,
    EACCES: `This user may not listen on port ${port}. Choose one above 1023 with --port.`,
    EADDRNOTAVAIL: noSuchHost,
    ENOTFOUND: noSuchHost,
    EAI_AGAIN: noSuchHost,
  }[codeOf(error) ?? ''];
  return message ? Object.assign(new Error(message), { code: codeOf(error) }) : error;
}

export async function listen(handler: Handler, options: ListenOptions): Promise<Listener> {
  const listener = getRequestListener(
    handler as Parameters<typeof getRequestListener>[0],
    { overrideGlobalObjects: options.ownsProcess ?? false },
  );
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, listener);
  await once(server.listen(options.port, options.host), 'listening').catch((error) => {
    throw explained(error, options);
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
