import { File, Paths } from 'expo-file-system';

import type { MediaFiles } from '../device/files';
import { appFolder } from './appFolder';

export const media: MediaFiles = {
  async locate(path) {
    const file = new File(appFolder(), path);
    return file.exists ? file.uri : null;
  },

  async keep({ uri }, path) {
    const target = new File(appFolder(), path);
    target.parentDirectory.create({ idempotent: true, intermediates: true });
    await new File(uri).move(target);
    return target.size;
  },

  async remove(path) {
    const file = new File(appFolder(), path);
    if (file.exists) file.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace ?? null,
};
