import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Bytes, TempFile, TempFiles } from '../device/files';

const OUTPUT_DIRECTORY = 'rendered';
/** Ours, then those of expo-camera, expo-document-picker, and expo-audio on iOS and on Android. */
const CACHE_DIRECTORIES = [OUTPUT_DIRECTORY, 'Camera', 'DocumentPicker', 'ExpoAudio', 'Audio'];

export function deleteQuietly(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or goes at the next launch.
  }
}

/** The file at a recorder's address, if anything was written there. */
export function recordedFile(uri: string | null | undefined): TempFile | null {
  if (!uri) return null;
  const file = new File(uri);
  if (file.exists && file.size > 0) return { uri, name: file.name };
  deleteQuietly(file);
  return null;
}

/** Uses a handle because, on iOS, an appending `File.write` crashes when the disk is full. */
async function writeChunks(
  file: File,
  chunks: Iterable<Bytes> | AsyncIterable<Bytes>,
): Promise<void> {
  const handle = file.open();
  try {
    for await (const chunk of chunks) await handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

export const temp: TempFiles = {
  async write(name, chunks) {
    // A unique directory per file lets an export keep `name` exactly.
    const file = new File(Paths.cache, OUTPUT_DIRECTORY, randomUUID(), name);
    try {
      file.create({ intermediates: true });
      await writeChunks(file, chunks);
      return { uri: file.uri, name };
    } catch (error) {
      deleteQuietly(file);
      throw error;
    }
  },

  async read({ uri }, maxBytes) {
    const file = new File(uri);
    return file.size > maxBytes ? 'tooLarge' : file.bytes();
  },

  remove: ({ uri }) => deleteQuietly(new File(uri)),

  clear() {
    for (const name of CACHE_DIRECTORIES) deleteQuietly(new Directory(Paths.cache, name));
  },
};
