import type { Handler } from '../http/exchange';
import type { Network } from '../simulator/network';
import { Buffer } from 'node:buffer';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { API_PATH } from '@light-timer/protocol';
import { startSimulatedSwitch } from '../simulator/start';

export type TestSwitchOptions = {
  /** Time stands still here until it is moved. Without it, the clock runs. */
  clock?: string;
  password?: string;
  /** Left in place by `stop`, unlike the temporary folder used without it. */
  dataDir?: string;
  port?: number;
};

export type Answer = { status: number; body: any; headers: Record<string, any> };
export type RelayLog = { on: boolean; changes: { at: string; on: boolean }[] };
export type TestSwitch = Awaited<ReturnType<typeof startTestSwitch>>;

export function basicAuth(password: string) {
  return { authorization: `Basic ${Buffer.from(`:${password}`).toString('base64')}` };
}

/** Through node:http, since a test environment may have replaced `fetch`. A string body is sent as it is. */
export function send(method: string, url: string, body?: unknown, headers: Record<string, string> = {}) {
  return new Promise<Answer>((resolve, reject) => {
    httpRequest(url, { method, headers, agent: false }, (response) => {
      text(response)
        .then(answer => resolve({ status: response.statusCode!, body: answer ? JSON.parse(answer) : null, headers: response.headers }))
        .catch(reject);
    }).on('error', reject).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

async function fetchFrom(handler: Handler, request: Request): Promise<Response> {
  const { pathname, search } = new URL(request.url);
  const sent = new Uint8Array(await request.arrayBuffer());
  const { body, ...head } = await handler({
    method: request.method,
    path: pathname,
    query: search,
    headers: Object.fromEntries(request.headers),
    address: '127.0.0.1',
    body: () => [sent],
    hangUp: () => {
      throw new TypeError('The connection was reset.');
    },
  });
  return new Response(body || null, head);
}

/** Calls to a switch at `url`, wherever it runs. */
export function switchClient(url: string, password: string) {
  async function control(method: string, path: string, body?: unknown) {
    const answer = await send(method, `${url}/sim/${path}`, body);
    if (answer.status !== 200)
      throw new Error(`/sim/${path} answered ${answer.status}: ${answer.body.error.message}`);
    return answer.body;
  }
  return {
    /** Authorised; `path` is relative to /api/v1. Subject to the simulated network. */
    api: (method: string, path: string, body?: unknown, headers?: Record<string, string>) =>
      send(method, `${url}${API_PATH}/${path.replace(/^\//, '')}`, body, { ...basicAuth(password), ...headers }),
    sim: {
      button: () => control('POST', 'button'),
      relay: (): Promise<RelayLog> => control('GET', 'relay'),
      network: (state: Network['state'], delayMs?: number) => control('PUT', 'network', { state, delayMs }),
      clock: (time: string) => control('PUT', 'clock', { time }),
      advance: (to: string) => control('POST', 'advance', { to }),
    },
  };
}

/** The real switch program, in this process, on 127.0.0.1. */
export async function startTestSwitch(options: TestSwitchOptions = {}) {
  const password = options.password ?? 'test-password';
  const dataDir = options.dataDir ?? await mkdtemp(join(tmpdir(), 'light-timer-test-'));
  let running = await startSimulatedSwitch({ dataDir, password, port: options.port ?? 0, clock: options.clock });
  let stopped: Promise<void> | undefined;
  const { port } = running;
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    port,
    password,
    deviceId: running.controller.deviceId,
    dataDir,
    ...switchClient(url, password),
    /** The real routes, /sim too, without a socket. Rejects while `offline`; never settles while `silent`. */
    fetch: (request: Request) => fetchFrom(running.handler, request),
    /** Same folder and port; a standing clock keeps its time. The relay's log and the network state start afresh. */
    async restart() {
      await running.stop();
      const clock = options.clock && new Date(running.controller.now()).toISOString();
      running = await startSimulatedSwitch({ dataDir, password, port, clock });
    },
    stop: () => stopped ??= running.stop().then(async () => {
      if (!options.dataDir)
        await rm(dataDir, { recursive: true, force: true });
    }),
  };
}
