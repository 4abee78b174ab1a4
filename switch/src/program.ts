import type { Hardware } from './hardware/types';
import type { Handler } from './http/exchange';
import type { ListenOptions } from './http/server';
import { Controller } from './controller';
import { createApi } from './http/api';
import { Doorkeeper } from './http/doorkeeper';
import { listen, serve } from './http/server';
import { DataFolder } from './storage/data-folder';
import { claimFolder } from './storage/lock';
import { Store } from './storage/store';

export type SwitchOptions = ListenOptions & {
  dataDir: string;
  hardware: Hardware;
  /** Overrides the stored password. */
  password?: string;
  /** The board's serial number, if it has one. */
  board?: string | null;
  /** Adds to the API, as the simulator does. */
  extend?: (api: Handler, controller: Controller) => Handler;
};

export type RunningSwitch = {
  port: number;
  controller: Controller;
  handler: Handler;
  /** Finishes pending writes and turns the relay off. */
  stop: () => Promise<void>;
};

/** Lets in a request that is already waiting, so that its password is hashed on another core meanwhile. */
const PLANNING_DELAY_MS = 10;

/** Ticks on the wall clock's second, so a change comes at the start of its minute. */
function everySecond(controller: Controller): () => Promise<void> {
  let timer: NodeJS.Timeout;
  let tick: Promise<void> | null = null;
  (function wait(): void {
    timer = setTimeout(() => {
      tick ??= controller.tick().finally(() => tick = null);
      wait();
    }, 1001 - controller.now() % 1000);
  })();
  return async () => {
    clearTimeout(timer);
    await tick;
  };
}

export async function startSwitch(options: SwitchOptions): Promise<RunningSwitch> {
  const { dataDir, hardware } = options;
  const unlock = await claimFolder(dataDir);
  try {
    const store = new Store(new DataFolder(dataDir), options.board ?? null);
    const password = options.password || store.password;
    if (!password)
      throw new Error(`This switch has no password yet. Set one with: smart-light-timer password --data-dir ${dataDir}`);
    await store.repair();

    const controller = new Controller(store, hardware);
    const api = createApi(controller, new Doorkeeper(password));
    const handler = options.extend?.(api, controller) ?? api;
    const listener = await listen(serve(handler), options);
    hardware.button?.watch(() => void controller.pressButton());
    await controller.tick();
    const stopTicking = everySecond(controller);
    const planning = setTimeout(() => controller.planAhead(), PLANNING_DELAY_MS);

    async function stop(): Promise<void> {
      clearTimeout(planning);
      await Promise.all([listener.close(), stopTicking(), hardware.button?.close()]);
      const written = controller.storeOverride().then(unlock);
      await hardware.relay.close().finally(() => written);
    }
    return { port: listener.port, controller, handler, stop };
  }
  catch (error) {
    await unlock();
    throw error;
  }
}
