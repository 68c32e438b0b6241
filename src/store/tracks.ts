import { eq } from 'drizzle-orm/sql';

import type { TempFile } from '../device/files';
import { type Attached, attachTrack, type AudioRef, usesTrack } from '../domain/audioRef';
import type { Config, PieceSetup } from '../domain/config';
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
  const plans = (await readPlans(db)).filter(({ config }) => usesTrack(config, audioId));
  return {
    inSetup: setup !== undefined && usesTrack(setup.config, audioId),
    planNames: plans.map(({ name }) => name),
  };
}

/** The pieces that used the track lose it, and keep its name as their hint. */
export function deleteTrack(store: Store, audioId: string): Promise<void> {
  return deleteWithFiles(store, async (db) => {
    const setup = await readSavedSetup(db);
    if (setup) await writeSetup(db, without(setup.config, audioId), setup.planId);
    for (const plan of await readPlans(db)) {
      if (!usesTrack(plan.config, audioId)) continue;
      await writePlan(db, { ...plan, config: without(plan.config, audioId) });
    }
    return db.delete(audioRefs).where(eq(audioRefs.id, audioId)).returning();
  });
}

/** Attaches `track` to the piece of `config` that has the slot, hint and `audioId` of `target`. */
function attachToMatchingPiece(config: Config, target: PieceSetup, track: AudioRef): Config {
  const pieces = config.pieces.map((piece) => {
    const isMatch =
      piece.slot === target.slot &&
      piece.audioFileName === target.audioFileName &&
      piece.audioId === target.audioId;
    return isMatch ? attachTrack(piece, track).piece : piece;
  });
  return { ...config, pieces };
}

async function writeAudioHint(db: Db, hint: string, audioId: string): Promise<void> {
  await db
    .insert(audioHints)
    .values({ hintKey: nameKey(hint), audioId })
    .onConflictDoUpdate({ target: audioHints.hintKey, set: { audioId } });
}

/**
 * Attaches `track` to a piece without audio, in the plan `planId` or, if that is null, in the setup.
 * The setup and the plan that it was applied from are updated together. The piece's hint is mapped
 * to `track`, so that later plans with the same hint resolve to it.
 */
export function supplyAudio(
  store: Store,
  { planId, piece }: { planId: string | null; piece: PieceSetup },
  track: AudioRef,
): Promise<Attached> {
  return store.write(async (db) => {
    if (piece.audioFileName !== null) await writeAudioHint(db, piece.audioFileName, track.id);

    const setup = (await readSavedSetup(db)) ?? { config: store.defaultConfig, planId: null };
    const targetPlanId = planId ?? setup.planId;
    if (targetPlanId === setup.planId) {
      await writeSetup(db, attachToMatchingPiece(setup.config, piece, track), setup.planId);
    }
    const plan = targetPlanId === null ? undefined : await readPlan(db, targetPlanId);
    if (plan) {
      await writePlan(db, { ...plan, config: attachToMatchingPiece(plan.config, piece, track) });
    }
    return attachTrack(piece, track);
  });
}
