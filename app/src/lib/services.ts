import type { CrashReports } from './crash-reports';
import type { Stores } from '@/stores/types';
import type { Sync } from '@/sync/types';
import { fetch } from 'expo/fetch';
import uuid from 'react-native-uuid';
import { createStores } from '@/stores/create-stores';
import { createSync } from '@/sync/create-sync';
import { readPassword } from '@/sync/passwords';
import { createCrashReports } from './crash-reports';
import { secrets } from './secrets';
import { openStorage } from './storage';
import { systemClock } from './switch-client/system-clock';

export type Services = { stores: Stores; sync: Sync; crashReports: CrashReports };

/** Nothing is polled until `followDevice(sync)` or `sync.start()`. */
export function createServices(): Services {
  const stores = createStores(openStorage());
  const sync = createSync({ stores, secrets, fetch, clock: systemClock, newId: () => uuid.v4() });
  const crashReports = createCrashReports({
    isEnabled: () => stores.settings.getState().crashReporting,
    async passwords() {
      const passwords = await Promise.all(stores.switches.getState().map(({ id }) => readPassword({ stores, secrets }, id)));
      return passwords.filter(password => password !== null);
    },
  });
  return { stores, sync, crashReports };
}
