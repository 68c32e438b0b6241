export type Bytes = Uint8Array<ArrayBuffer>;

/** A file outside the app's folder: a picker's copy, a fresh take, a rendered sound, an export. */
export interface TempFile {
  uri: string;
  /** As the learner knows it, with its extension. */
  name: string;
}

/** Tracks and takes. Every path is relative to the app's folder. */
export interface MediaFiles {
  /** An address that players accept, or null if the file is gone. */
  locate: (path: string) => Promise<string | null>;
  /** Moves a file into the app's folder, and gives its size in bytes. */
  keep: (file: TempFile, path: string) => Promise<number>;
  /** Does nothing if the file is gone already. */
  remove: (path: string) => Promise<void>;
  /** Null if the system does not say. */
  freeBytes: () => Promise<number | null>;
}

export interface TempFiles {
  /** Takes each chunk before it asks for the next. A failed write leaves nothing behind. */
  write: (name: string, chunks: Iterable<Bytes> | AsyncIterable<Bytes>) => Promise<TempFile>;
  /** A file over the limit is not read. */
  read: (file: TempFile, maxBytes: number) => Promise<Uint8Array | 'tooLarge'>;
  /** Never fails: what it cannot remove goes with the next `clear`. */
  remove: (file: TempFile) => void;
  /** Removes what earlier launches left behind. Never fails. */
  clear: () => void;
}

/** How files come from other apps and go to them. */
export interface Exchange {
  /** Null if the learner cancels. */
  pick: (kind: 'audio' | 'any') => Promise<TempFile | null>;
  /** Opens the share sheet. It does not tell whether anything was sent. */
  share: (file: TempFile, mimeType: string) => Promise<void>;
  /**
   * Lends each file that another app opens with this one, until the listener's promise settles.
   * Returns the way to stop listening.
   */
  onOpened: (listener: (file: TempFile) => Promise<void>) => () => void;
}
