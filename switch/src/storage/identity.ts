import type { DataFolder } from './data-folder';
import { createHash, randomBytes } from 'node:crypto';
import { identitySchema } from '@light-timer/protocol';
import * as z from 'zod/mini';

export const DEVICE_FILE = 'device.json';
const ID_LENGTH = 32;

export const deviceSchema = z.object({ deviceId: identitySchema.shape.deviceId, board: z.nullable(z.string()) });
export type Device = z.infer<typeof deviceSchema>;

export function readDevice(folder: DataFolder): Device | null {
  return folder.readWithSpare(DEVICE_FILE, deviceSchema);
}

/** `stored` itself, unless it is missing or came from another board. */
export function deviceOnBoard(stored: Device | null, board: string | null): Device {
  if (!stored)
    return { deviceId: randomBytes(ID_LENGTH / 2).toString('hex'), board };
  if (board === null || board === stored.board)
    return stored;
  // Derived from the random id, so that a clone keeps its new one even if its card is read-only.
  const deviceId = createHash('sha256').update(`${stored.deviceId}/${board}`).digest('hex').slice(0, ID_LENGTH);
  return { deviceId, board };
}
