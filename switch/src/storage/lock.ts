import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { constants } from 'node:fs';
import { open, realpath } from 'node:fs/promises';
import { createServer } from 'node:net';
import { codeOf } from '../lib/errors';
import { makeFolder } from './durable';

export type Unlock = () => Promise<void>;

/** macOS and the BSDs: `open` takes a `flock`. Node has no name for the flag. */
const O_EXLOCK = 0x20;

async function lockByFlag(folder: string): Promise<Unlock> {
  const handle = await open(folder, constants.O_RDONLY | constants.O_NONBLOCK | O_EXLOCK);
  return () => handle.close();
}

/** An abstract socket or a named pipe, neither of which is a file. */
async function lockByName(folder: string, prefix: string): Promise<Unlock> {
  const name = createHash('sha256').update(await realpath(folder)).digest('hex');
  const server = createServer(socket => socket.destroy()).unref();
  await once(server.listen(`${prefix}smart-light-timer-${name}`), 'listening');
  return async () => {
    await once(server.close(), 'close');
  };
}

/** Makes the folder and locks it. The kernel holds the lock, so it goes with the process and needs no disk. */
export async function claimFolder(folder: string): Promise<Unlock> {
  await makeFolder(folder).catch((error) => {
    throw new Error(`Cannot make the data folder ${folder} (${codeOf(error)}). Check --data-dir.`);
  });
  try {
    if (process.platform === 'linux')
      return await lockByName(folder, '\0');
    return await (process.platform === 'win32' ? lockByName(folder, '\\\\.\\pipe\\') : lockByFlag(folder));
  }
  catch (error) {
    if (codeOf(error) === 'EADDRINUSE' || codeOf(error) === 'EAGAIN')
      throw new Error(`The data folder ${folder} is in use by a running switch. Stop that one first.`);
    throw error;
  }
}
