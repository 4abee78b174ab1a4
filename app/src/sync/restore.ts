import type { Context } from './context';
import type { Result } from '@/lib/switch-client/failure';
import type { Request } from '@/lib/switch-client/requests';
import type { QueuedEdit, SavedSwitch } from '@/stores/types';
import { bodyOf } from '@light-timer/protocol';
import { failed } from '@/lib/switch-client/failure';
import { createLink } from '@/lib/switch-client/link';
import { requests } from '@/lib/switch-client/requests';

/** Sends the cached location and rules to the switch that is about to be adopted. Safe to repeat. */
export async function restoreTo(context: Context, adopted: SavedSwitch, password: string): Promise<Result> {
  const { stores } = context;
  const link = createLink(context, {
    ...adopted,
    preferRemote: () => stores.settings.getState().preferRemote,
    trust: deviceId => (deviceId === adopted.deviceId ? { ok: true } : failed({ kind: 'wrongSwitch' })),
  });
  const info = stores.info.getState()[adopted.id];
  const writes: Request<unknown>[] = [
    ...(info?.position ? [requests.setLocation({ ...info.position, timeZone: info.timeZone })] : []),
    ...stores.rules(adopted.id).getState().rules.map(rule => requests.saveRule(rule.id, bodyOf(rule), null)),
  ];
  for (const request of writes) {
    const reply = await link.call({ request, password });
    if (!reply.ok)
      return failed(reply.failure);
  }
  return { ok: true };
}

/** Restored rules get new versions, which are no conflict for the edits that were made from the old ones. */
export function queueAfterRestore({ stores }: Context, switchId: string): QueuedEdit[] {
  const { rules } = stores.rules(switchId).getState();
  return stores.queue.getState().map((edit) => {
    const base = edit.switchId === switchId && rules.find(({ id, updatedAt }) => id === edit.ruleId && updatedAt === edit.basedOn);
    return base ? { ...edit, ours: [...edit.ours, bodyOf(base)] } : edit;
  });
}
