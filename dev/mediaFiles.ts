import type { MediaFiles } from '../src/device/files';
import { blobOf, temp } from './tempFiles';

// Media lives in the origin private file system, in one flat folder.

async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });
}

function entryName(path: string): string {
  return path.replaceAll('/', '-');
}

function unlessMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

const addresses = new Map<string, string>();

export const media: MediaFiles = {
  async locate(path) {
    const entry = await (await folder()).getFileHandle(entryName(path)).catch(unlessMissing);
    if (!entry) return null;
    const address = addresses.get(path) ?? URL.createObjectURL(await entry.getFile());
    addresses.set(path, address);
    return address;
  },

  async keep(file, path) {
    // Asks the browser not to evict the learner's data when the disk runs low.
    void navigator.storage.persist();
    const blob = await blobOf(file);
    const entry = await (await folder()).getFileHandle(entryName(path), { create: true });
    await blob.stream().pipeTo(await entry.createWritable());
    temp.remove(file);
    return blob.size;
  },

  async remove(path) {
    await (await folder()).removeEntry(entryName(path)).catch(unlessMissing);
    URL.revokeObjectURL(addresses.get(path) ?? '');
    addresses.delete(path);
  },

  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
