import type { HttpBindings } from '@hono/node-server';
import type { ErrorCode } from '@light-timer/protocol';
import type { Context } from 'hono';
import type * as z from 'zod/mini';
import { Buffer } from 'node:buffer';
import { Hono } from 'hono';
import { Refusal } from '../lib/errors';

/** The bindings are absent where the routes are called without a socket. */
export type Env = { Bindings: Partial<HttpBindings> };
export type Handler = (request: Request, bindings: Env['Bindings']) => Response | Promise<Response>;

const MAX_BODY_BYTES = 64 * 1024;
const LOOPBACK_ORIGIN = /^https?:\/\/(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])(?::\d+)?$/;

const STATUSES: Record<ErrorCode, number> = {
  invalid: 400,
  wrongPassword: 401,
  notFound: 404,
  wrongSwitch: 409,
  conflict: 412,
  tooLarge: 413,
  tooManyTries: 429,
  storage: 500,
  relay: 500,
};

const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Methods': 'GET, PUT, POST, DELETE',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, If-Match, X-Device-Id',
  'Access-Control-Max-Age': '7200',
};

type Extras = { status?: number; headers?: Record<string, string> };

/** Every answer is made here. Plain-object headers keep the Node adapter on its fast path. */
export function answer(c: Context<Env>, body: string | null, { status = 200, headers }: Extras): Response {
  const origin = c.req.header('origin');
  const all: Record<string, string> = { 'Cache-Control': 'no-store', ...headers };
  if (origin && LOOPBACK_ORIGIN.test(origin)) {
    all['Access-Control-Allow-Origin'] = origin;
    all['Access-Control-Expose-Headers'] = 'Retry-After';
    if (c.req.method === 'OPTIONS')
      Object.assign(all, PREFLIGHT_HEADERS);
  }
  return new Response(body, { status, headers: all });
}

export function json(c: Context<Env>, value: unknown, { status, headers }: Extras = {}): Response {
  return answer(c, JSON.stringify(value), { status, headers: { 'Content-Type': 'application/json', ...headers } });
}

export function refuse(c: Context<Env>, { code, message, rule }: Refusal, headers?: Record<string, string>): Response {
  return json(c, { error: { code, message }, rule }, { status: STATUSES[code], headers });
}

/** Routes that answer preflights, and every failure in the API's error format. */
export function createRoutes(): Hono<Env> {
  return new Hono<Env>()
    .options('*', c => answer(c, null, { status: 204 }))
    .notFound(c => refuse(c, new Refusal('notFound', 'The switch has no such call.')))
    .onError((error, c) => {
      if (error instanceof Refusal)
        return refuse(c, error);
      console.error(error);
      return json(c, { error: { code: 'internal', message: 'The switch ran into a fault of its own. See its log.' } }, { status: 500 });
    });
}

/** `whole` names the value in the message when no field of it is at fault. */
export function checked<Value>(schema: z.ZodMiniType<Value>, value: unknown, whole: string): Value {
  const result = schema.safeParse(value);
  if (result.success)
    return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new Refusal('invalid', `${path.join('.') || whole} ${message}.`);
}

async function readBytes(c: Context<Env>): Promise<Buffer> {
  const tooLarge = (): Refusal => new Refusal('tooLarge', 'The request is over 64 KiB.');
  if (Number(c.req.header('content-length')) > MAX_BODY_BYTES)
    throw tooLarge();
  const body = c.env.incoming?.iterator({ destroyOnReturn: false }) ?? c.req.raw.body ?? [];
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_BODY_BYTES)
      throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads JSON whatever the content type, since `curl -d` calls it a form. */
export async function readBody<Value>(c: Context<Env>, schema: z.ZodMiniType<Value>): Promise<Value> {
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readBytes(c)));
  }
  catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', 'The body must be valid JSON, in UTF-8.');
  }
  return checked(schema, value, 'The body');
}
