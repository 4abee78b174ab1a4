import { lchown, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder.
  if (process.platform === 'win32')
    return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** What is made under sudo must stay readable for the service's own user. */
async function giveToFolderOwner(path: string): Promise<void> {
  if (process.getuid?.() === 0)
    await stat(dirname(path)).then(({ uid, gid }) => lchown(path, uid, gid));
}

export async function makeFolder(path: string): Promise<void> {
  const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
  if (firstMade) {
    await giveToFolderOwner(firstMade);
    await syncFolder(dirname(firstMade));
  }
}

/** After a power cut the file is either as it was or as given; once this resolves, as given. */
export async function writeDurably(path: string, text: string): Promise<void> {
  const temporary = `${path}.tmp`;
  try {
    const file = await open(temporary, 'w', 0o600);
    try {
      await giveToFolderOwner(temporary);
      await file.writeFile(text);
      await file.sync();
    }
    finally {
      await file.close();
    }
    await rename(temporary, path);
  }
  catch (error) {
    await rm(temporary, { force: true }).catch(() => {});
    throw error;
  }
  await syncFolder(dirname(path));
}

export async function removeDurably(path: string): Promise<void> {
  await rm(path, { force: true });
  await syncFolder(dirname(path));
}
