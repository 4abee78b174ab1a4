import type { Info } from '@light-timer/protocol';
import type { Session } from './session';
import type { Request } from '@/lib/switch-client/requests';
import { requests } from '@/lib/switch-client/requests';
import { call, isActive } from './session';
import { recover, tellOnce } from './state';

/** A read that no caller waits for: a failure becomes a notice, once. */
export async function fetchQuietly<Value>(session: Session, request: Request<Value>): Promise<Value | null> {
  if (!isActive(session))
    return null;
  const topic = request.path.split('?')[0]!;
  const reply = await call(session, request);
  if (reply.ok) {
    session.told.delete(topic);
    return reply.value;
  }
  tellOnce(session, topic, reply.failure);
  await recover(session, reply.failure);
  return null;
}

export function keepInfo({ context, id }: Session, { firmware, timeZone, location }: Info): void {
  context.stores.cache(id).keepInfo({ firmware, timeZone, position: location });
}

export async function reloadInfo(session: Session): Promise<boolean> {
  const info = await fetchQuietly(session, requests.info);
  if (info)
    keepInfo(session, info);
  return info !== null;
}

/** Brings info and rules to `revision`, and resolves to whether that worked. Runs in the rules lane. */
export async function catchUp(session: Session, revision: number): Promise<boolean> {
  const cache = session.context.stores.cache(session.id);
  if (cache.revision() === revision)
    return true;
  const list = await reloadInfo(session) ? await fetchQuietly(session, requests.rules) : null;
  // A change between the two reads may have been to the location.
  if (list)
    cache.keepRules(list.rules, list.revision === revision ? revision : null);
  return list !== null;
}
