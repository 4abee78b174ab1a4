import type { PickedText, TextFile } from './files';
import { getDocumentAsync } from 'expo-document-picker';

export async function shareTextFile({ name, text, mimeType }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function pickTextFile(maxBytes: number): Promise<PickedText> {
  // Left on, `base64` reads the whole file before its size is known.
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file)
    return { kind: 'cancelled' };
  return file.size > maxBytes ? { kind: 'tooLarge' } : { kind: 'picked', text: await file.text() };
}
