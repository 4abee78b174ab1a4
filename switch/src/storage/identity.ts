import { createHash, randomBytes } from 'node:crypto';

const ID_LENGTH = 32;

/** `board` is the serial number of the board on which the id was made. */
export type Device = { deviceId: string; board: string | null };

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
