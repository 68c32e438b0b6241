import type { TempFile, TempFiles } from '../src/device/files';

export function toTempFile(blob: Blob, name: string): TempFile {
  return { uri: URL.createObjectURL(blob), name };
}

/** Reads a `blob:` address, which never leaves the page. */
export async function blobOf({ uri }: TempFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Temporary files are blobs, which the browser keeps outside the page's heap and drops with it. */
export const temp: TempFiles = {
  async write(name, chunks) {
    const parts: Blob[] = [];
    // A task for each chunk lets the page draw in between.
    for await (const chunk of chunks) await scheduler.postTask(() => parts.push(new Blob([chunk])));
    return toTempFile(new Blob(parts, { type: name.endsWith('.wav') ? 'audio/wav' : '' }), name);
  },

  async read(file, maxBytes) {
    const blob = await blobOf(file);
    return blob.size > maxBytes ? 'tooLarge' : new Uint8Array(await blob.arrayBuffer());
  },

  remove: ({ uri }) => URL.revokeObjectURL(uri),

  clear() {},
};
