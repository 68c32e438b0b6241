// Stub for expo-file-system.
import path from 'node:path';

import { checkFreeSpace, checkWrite } from './faults';

/** `files` maps a URI to its bytes. The space in `containerUri` exercises percent-encoding. */
export const disk = {};

export function resetDisk() {
  Object.assign(disk, {
    containerUri: 'file:///App%20Container',
    files: new Map(),
    directories: new Set(),
    freeBytes: 10e9,
    openHandleCount: 0,
  });
}

/** Simulates an iOS update, which changes the absolute path of the app's container. */
export function moveContainer(containerUri) {
  const rebaseUri = (uri) => uri.replace(disk.containerUri, containerUri);
  disk.files = new Map([...disk.files].map(([uri, bytes]) => [rebaseUri(uri), bytes]));
  disk.directories = new Set([...disk.directories].map(rebaseUri));
  disk.containerUri = containerUri;
}

/** Writes a file as another native module would, and returns its URI. */
export function writeContainerFile(relativePath, content) {
  const uri = `${disk.containerUri}/${relativePath}`;
  disk.files.set(uri, Buffer.from(content));
  return uri;
}

/** Paths under `relativeDirectory` of the container, relative to that directory. */
export function listFiles(relativeDirectory) {
  const prefix = `${disk.containerUri}/${relativeDirectory}/`;
  return [...disk.files.keys()]
    .filter((uri) => uri.startsWith(prefix))
    .map((uri) => uri.slice(prefix.length));
}

function joinUri(base, segments) {
  return [base.uri ?? base, ...segments.map(encodeURI)].join('/');
}

export class Directory {
  constructor(base, ...segments) {
    this.uri = joinUri(base, segments);
  }

  create() {
    disk.directories.add(this.uri);
  }

  delete() {
    const uris = [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    if (uris.length === 0) throw new Error(`Directory does not exist: ${this.uri}`);
    checkWrite();
    for (const uri of uris) disk.files.delete(uri);
  }
}

export class File {
  constructor(base, ...segments) {
    this.uri = joinUri(base, segments);
  }

  get name() {
    return decodeURI(path.posix.basename(this.uri));
  }

  get parentDirectory() {
    return new Directory(path.posix.dirname(this.uri));
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  assertExists() {
    if (!this.exists) throw new Error(`File does not exist: ${this.uri}`);
  }

  create() {
    checkWrite();
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  open() {
    this.assertExists();
    disk.openHandleCount++;
    return {
      writeBytes: async (chunk) => {
        checkWrite();
        checkFreeSpace();
        disk.files.set(this.uri, Buffer.concat([disk.files.get(this.uri), chunk]));
      },
      close: () => disk.openHandleCount--,
    };
  }

  async bytes() {
    this.assertExists();
    return disk.files.get(this.uri);
  }

  async move(destination) {
    this.assertExists();
    if (!disk.directories.has(destination.parentDirectory.uri)) {
      throw new Error(`Parent directory does not exist: ${destination.uri}`);
    }
    checkWrite();
    disk.files.set(destination.uri, disk.files.get(this.uri));
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }

  delete() {
    this.assertExists();
    checkWrite();
    disk.files.delete(this.uri);
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.containerUri, 'Documents');
  },
  get cache() {
    return new Directory(disk.containerUri, 'Caches');
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
