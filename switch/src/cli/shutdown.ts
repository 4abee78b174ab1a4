import { messageOf } from '../lib/errors';

const DEADLINE_MS = 5000;

/** Runs `stop` once, on a signal or a crash, and exits when it is done or overdue. */
export function stopOnExit(stop: () => Promise<unknown>): void {
  let isStopping = false;
  async function shutDown(code: number): Promise<void> {
    if (isStopping)
      return;
    isStopping = true;
    setTimeout(() => process.exit(1), DEADLINE_MS);
    try {
      await stop();
      process.exit(code);
    }
    catch (error) {
      console.error(messageOf(error));
      process.exit(1);
    }
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => shutDown(0));
  process.on('uncaughtException', (error) => {
    console.error(error);
    void shutDown(1);
  });
}
