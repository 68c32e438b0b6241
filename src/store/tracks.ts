import { eq } from 'drizzle-orm/sql';

import type { TempFile } from '../device/files';
import { type Attached, attachTrack, type AudioRef } from '../domain/audioRef';
import { type Config, type PieceSetup, withPiece } from '../domain/config';
import { extensionOf, nameKey } from '../domain/names';
import type { Db } from './db';
import { deleteWithFiles, keepFile } from './mediaFiles';
import { readPlan, readPlans, writePlan } from './plans';
import { audioHints, audioRefs } from './schema';
import { readSavedSetup, writeSetup } from './setup';
import { type Store, timestamp } from './store';

/** Takes a picked file into the library. Null, and nothing kept, if it cannot be played. */
export async function importTrack(store: Store, file: TempFile): Promise<AudioRef | null> {
  const player = await store.device.audio.load(file.uri);
  if (!player) {
    store.device.temp.remove(file);
    return null;
  }
  player.release();

  const id = store.device.newId();
  const track = {
    id,
    fileName: file.name,
    // iOS tells the format by the extension.
    localPath: `audio/${id}${extensionOf(file.name)}`,
    durationSec: player.durationSec,
    importedAt: timestamp(store),
  };
  await keepFile(store, file, track.localPath, (db) => db.insert(audioRefs).values(track));
  return track;
}

function uses(config: Config, audioId: string): boolean {
  return config.pieces.some((piece) => piece.audioId === audioId);
}

function without(config: Config, audioId: string): Config {
  const pieces = config.pieces.map((piece) =>
    piece.audioId === audioId ? { ...piece, audioId: null } : piece,
  );
  return { ...config, pieces };
}

export interface TrackUse {
  inSetup: boolean;
  planNames: string[];
}

export async function readTrackUse(db: Db, audioId: string): Promise<TrackUse> {
  const setup = await readSavedSetup(db);
  const plans = (await readPlans(db)).filter(({ config }) => uses(config, audioId));
  return {
    inSetup: setup !== undefined && uses(setup.config, audioId),
    planNames: plans.map(({ name }) => name),
  };
}

/** The pieces that used the track lose it, and keep its name as their hint. */
export function deleteTrack(store: Store, audioId: string): Promise<void> {
  return deleteWithFiles(store, async (db) => {
    const setup = await readSavedSetup(db);
    if (setup) await writeSetup(db, without(setup.config, audioId), setup.planId);
    for (const plan of await readPlans(db)) {
      if (!uses(plan.config, audioId)) continue;
      await writePlan(db, { ...plan, config: without(plan.config, audioId) });
    }
    return db.delete(audioRefs).where(eq(audioRefs.id, audioId)).returning();
  });
}

/**
 * Gives a piece the audio that it lacks, in a plan or, with no `planId`, in the setup. The choice is
 * remembered for the piece's hint, so that the next plan to name that file finds it.
 */
export function supplyAudio(
  store: Store,
  { planId, piece }: { planId: string | null; piece: PieceSetup },
  track: AudioRef,
): Promise<Attached> {
  const attached = attachTrack(piece, track);
  return store.write(async (db) => {
    if (piece.audioFileName !== null) {
      await db
        .insert(audioHints)
        .values({ hintKey: nameKey(piece.audioFileName), audioId: track.id })
        .onConflictDoUpdate({ target: audioHints.hintKey, set: { audioId: track.id } });
    }
    if (planId === null) {
      const setup = await readSavedSetup(db);
      const config = withPiece(setup?.config ?? store.defaultConfig, attached.piece);
      // Supplying the file that a plan asked for is not an edit; adding audio of one's own is.
      await writeSetup(db, config, piece.audioFileName === null ? null : (setup?.planId ?? null));
    } else {
      const plan = await readPlan(db, planId);
      if (plan) await writePlan(db, { ...plan, config: withPiece(plan.config, attached.piece) });
    }
    return attached;
  });
}
