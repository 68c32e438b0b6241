import { desc } from 'drizzle-orm/sql';

import type { AudioLibrary, AudioRef } from '../domain/audioRef';
import type { Db } from './db';
import { audioHints, audioRefs } from './schema';

export function readTracks(db: Db): Promise<AudioRef[]> {
  return db.select().from(audioRefs).orderBy(desc(audioRefs.importedAt));
}

export async function readLibrary(db: Db): Promise<AudioLibrary> {
  const hints = await db.select().from(audioHints);
  return {
    tracks: await readTracks(db),
    hints: new Map(hints.map(({ hintKey, audioId }) => [hintKey, audioId])),
  };
}
