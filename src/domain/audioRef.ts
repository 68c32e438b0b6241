import type { Config, PieceSetup } from './config';
import { nameKey } from './names';
import { refitMarks } from './passage';

export interface AudioRef {
  id: string;
  fileName: string;
  /** Relative to the app's folder, which moves when iOS updates the app. */
  localPath: string;
  durationSec: number;
  importedAt: string;
}

/** The imported tracks, newest first, and the track that the learner gave for each hint's key. */
export interface AudioLibrary {
  tracks: readonly AudioRef[];
  hints: ReadonlyMap<string, string>;
}

export interface Attached {
  piece: PieceSetup;
  /** The passage reached past the end of the track, and the learner must be told. */
  passageFitted: boolean;
}

export function trackOf(
  { audioId }: Pick<PieceSetup, 'audioId'>,
  tracks: readonly AudioRef[],
): AudioRef | undefined {
  return tracks.find((track) => track.id === audioId);
}

export function usesTrack(config: Config, audioId: PieceSetup['audioId']): boolean {
  return config.pieces.some((piece) => piece.audioId === audioId);
}

export function attachTrack(piece: PieceSetup, track: AudioRef): Attached {
  const marks = refitMarks(piece, track.durationSec);
  const audioFileName = piece.audioFileName ?? track.fileName;
  return {
    piece: { ...piece, ...marks, audioId: track.id, audioFileName },
    passageFitted: marks !== null,
  };
}

function findTrackForHint(
  hint: string | null,
  { tracks, hints }: AudioLibrary,
): AudioRef | undefined {
  if (hint === null) return undefined;
  const key = nameKey(hint);
  return (
    tracks.find((track) => nameKey(track.fileName) === key) ??
    tracks.find((track) => track.id === hints.get(key))
  );
}

export interface Matched {
  config: Config;
  /** The pieces whose passage had to be fitted to the track that was found. */
  fitted: PieceSetup[];
}

/** Points each piece at a track of this device: its own, the one its hint names, or none. */
export function matchAudio(config: Config, library: AudioLibrary): Matched {
  const results = config.pieces.map((piece): Attached => {
    const track = trackOf(piece, library.tracks) ?? findTrackForHint(piece.audioFileName, library);
    if (track) return attachTrack(piece, track);
    return { piece: { ...piece, audioId: null }, passageFitted: false };
  });
  return {
    config: { ...config, pieces: results.map(({ piece }) => piece) },
    fitted: results.filter(({ passageFitted }) => passageFitted).map(({ piece }) => piece),
  };
}

/** Gives each piece of `config` that has no hint the track of the same-named piece in `previous`. */
export function inheritAudio(config: Config, previous: Config): Config {
  const pieces = config.pieces.map((piece) => {
    const previousPiece = previous.pieces.find(({ phaseName }) => phaseName === piece.phaseName);
    const canInherit = piece.audioFileName === null && previousPiece !== undefined;
    return canInherit ? { ...piece, audioId: previousPiece.audioId } : piece;
  });
  return { ...config, pieces };
}
