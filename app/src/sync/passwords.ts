import type { Context } from './context';
import { savedSwitch } from './context';

const keyOf = (switchId: string): string => `password.${switchId}`;

export async function readPassword(context: Pick<Context, 'stores' | 'secrets'>, switchId: string): Promise<string | null> {
  return savedSwitch(context, switchId)?.hasPassword ? context.secrets.get(keyOf(switchId)).catch(() => null) : null;
}

export function storePassword({ secrets }: Context, switchId: string, password: string): Promise<boolean> {
  return secrets.set(keyOf(switchId), password).then(() => true, () => false);
}

/** The saved switch no longer vouches for the password, so one that lingers is never used. */
export function dropPassword(context: Context, switchId: string): Promise<void> {
  return context.secrets.remove(keyOf(switchId))
    .catch(() => context.notify({ switchId: null, failure: { kind: 'phoneStorage' }, byUser: false }));
}
