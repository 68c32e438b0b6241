import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { TempFile, TempFiles } from '../device/files';

const OWN_FOLDER = 'rendered';
/** Ours, then those of expo-camera, expo-document-picker, and expo-audio on iOS and on Android. */
const CACHE_FOLDERS = [OWN_FOLDER, 'Camera', 'DocumentPicker', 'ExpoAudio', 'Audio'];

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

export const temp: TempFiles = {
  async write(name, chunks) {
    // A folder for each file lets an export keep its exact name.
    const file = new File(Paths.cache, OWN_FOLDER, randomUUID(), name);
    try {
      file.create({ intermediates: true });
      for await (const chunk of chunks) await file.write(chunk, { append: true });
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
    for (const name of CACHE_FOLDERS) deleteQuietly(new Directory(Paths.cache, name));
  },
};
