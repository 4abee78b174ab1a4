import { parseArgs } from 'node:util';

type FlagTypes = Record<string, 'string' | 'boolean'>;
type Flags<Types extends FlagTypes> = { [Name in keyof Types]?: Types[Name] extends 'string' ? string : boolean };

/** A mistake in the command line. */
export class UsageError extends Error {}

/** Messages name flags but never repeat a value, which might be a password. */
export function parseFlags<const Types extends FlagTypes>(args: string[], types: Types): Flags<Types> {
  const options = Object.fromEntries(Object.entries(types).map(([name, type]) => [name, { type }]));
  const { values, tokens } = parseArgs({ args, options, strict: false, tokens: true });
  for (const token of tokens) {
    if (token.kind !== 'option')
      throw new UsageError('This command takes flags only, such as --data-dir DIR.');
    if (!Object.hasOwn(types, token.name))
      throw new UsageError(`This command has no flag ${token.rawName}.`);
    if (types[token.name] === 'string' && (!token.value || token.value.startsWith('-')))
      throw new UsageError(`${token.rawName} needs a value.`);
    if (types[token.name] === 'boolean' && token.value !== undefined)
      throw new UsageError(`${token.rawName} takes no value.`);
  }
  return values as Flags<Types>;
}

export function required(value: string | undefined, flag: string): string {
  if (value === undefined)
    throw new UsageError(`This command needs ${flag}.`);
  return value;
}

export function portOf(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65535)
    throw new UsageError('--port must be a number from 0 to 65535.');
  return Number(value);
}
