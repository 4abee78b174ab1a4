import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { DataFolder } from '../storage/data-folder';
import { claimFolder } from '../storage/lock';
import { MIN_PASSWORD_LENGTH, readPassword, writePassword } from '../storage/password-file';
import { parseFlags, required } from './flags';

async function askTwice(): Promise<string> {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  const terminal = createInterface({ input: process.stdin, output: nowhere, terminal: true, historySize: 0 });
  const lines = terminal[Symbol.asyncIterator]();
  async function ask(prompt: string): Promise<string> {
    process.stderr.write(prompt);
    const line = await lines.next();
    process.stderr.write('\n');
    if (line.done)
      throw new Error('Cancelled. The password was not changed.');
    return line.value;
  }
  try {
    const password = await ask('New password: ');
    if (await ask('Once more: ') !== password)
      throw new Error('The two passwords differ. The password was not changed.');
    return password;
  }
  finally {
    terminal.close();
  }
}

export async function runPassword(args: string[]): Promise<void> {
  const dataDir = required(parseFlags(args, { 'data-dir': 'string' })['data-dir'], '--data-dir DIR');
  const unlock = await claimFolder(dataDir);
  const folder = new DataFolder(dataDir);
  // Reading refuses a newer format, and keeps a damaged file from being overwritten.
  readPassword(folder);

  const password = process.stdin.isTTY ? await askTwice() : (await text(process.stdin)).replace(/[\r\n]+$/, '');
  if ([...password.normalize()].length < MIN_PASSWORD_LENGTH)
    throw new Error(`The password must have ${MIN_PASSWORD_LENGTH} characters or more.`);
  if (/[\p{Cc}\uFFFD]/u.test(password))
    throw new Error('The password must be one line of UTF-8 text, without control characters.');
  await writePassword(folder, password);
  await unlock();
  console.log('The password is set.');
}
