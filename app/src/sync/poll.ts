import type { Context } from './context';
import type { Session } from './session';
import { catchUp } from './catch-up';
import { savedSwitch } from './context';
import { topUpDays } from './days';
import { sendQueue } from './send-edits';
import { cancelTimers, closeSession, openSession, reachOf, setTimer } from './session';
import { readState } from './state';

export function schedulePoll(session: Session): void {
  const { pollSeconds } = session.context.stores.settings.getState();
  setTimer(session, 'interval', reachOf(session) === 'wrongPassword' ? null : pollSeconds * 1000);
}

/** One request when nothing has changed. */
export async function poll(session: Session): Promise<void> {
  schedulePoll(session);
  if (!await readState(session))
    return;
  const isCurrent = await session.rulesLane(async () => {
    if (!await catchUp(session))
      return false;
    await sendQueue(session);
    return true;
  });
  if (isCurrent)
    await topUpDays(session);
}

export function sessionOf(context: Context, id: string): Session | undefined {
  const open = context.sessions.get(id);
  const saved = open ? undefined : savedSwitch(context, id);
  return saved ? openSession(context, saved, session => void poll(session)) : open;
}

export function allSessions(context: Context): Session[] {
  return context.stores.switches.getState().map(({ id }) => sessionOf(context, id)!);
}

/** After a switch was added, or its addresses or password changed. */
export function reconnect(context: Context, id: string): void {
  closeSession(context, id);
  const reach = savedSwitch(context, id)?.hasPassword ? 'checking' : 'needsPassword';
  context.stores.setStatus(id, { reach, switching: null });
  if (context.phase === 'foreground')
    void poll(sessionOf(context, id)!);
}

/** The phone may be somewhere else now: every address must prove itself again. */
function lookAround(context: Context): void {
  for (const session of allSessions(context)) {
    session.link.forget();
    if (context.phase === 'foreground')
      void poll(session);
  }
}

function markAll(context: Context, reach: 'checking' | 'offline'): void {
  for (const [id, status] of Object.entries(context.stores.status.getState())) {
    if (status.reach !== 'wrongPassword' && status.reach !== 'needsPassword')
      context.stores.setStatus(id, { reach });
  }
}

export function start(context: Context): void {
  if (context.phase === 'foreground')
    return;
  context.phase = 'foreground';
  markAll(context, context.stores.network.getState().connected ? 'checking' : 'offline');
  lookAround(context);
}

export function stop(context: Context): void {
  context.phase = 'background';
  context.sessions.forEach(cancelTimers);
}

export function networkChanged(context: Context, connected: boolean): void {
  const { network } = context.stores;
  if (network.getState().connected !== connected) {
    network.setState({ connected });
    markAll(context, connected ? 'checking' : 'offline');
  }
  lookAround(context);
}
