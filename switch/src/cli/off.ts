import { GpioRelay } from '../hardware/gpio-relay';
import { messageOf } from '../lib/errors';
import { parseFlags, required } from './flags';

export async function runOff(args: string[]): Promise<void> {
  const flags = parseFlags(args, { 'relay-line': 'string', 'relay-active-low': 'boolean' });
  const relay = new GpioRelay({ name: required(flags['relay-line'], '--relay-line NAME'), activeLow: !!flags['relay-active-low'] });
  await relay.close().catch((error) => {
    throw new Error(`The relay cannot be turned off: ${messageOf(error)}`);
  });
}
