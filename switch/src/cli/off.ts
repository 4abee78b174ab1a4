import { GpioRelay } from '../hardware/gpio-relay';
import { parseFlags, required } from './flags';

export async function runOff(args: string[]): Promise<void> {
  const flags = parseFlags(args, { 'relay-line': 'string', 'relay-active-low': 'boolean' });
  const relay = new GpioRelay({ name: required(flags['relay-line'], '--relay-line NAME'), activeLow: !!flags['relay-active-low'] });
  await relay.close();
}
