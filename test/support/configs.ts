import { defaultConfig, defaultPiece } from '../../src/domain/config';

export const DEFAULT_CONFIG = defaultConfig({
  warmup: 'Warm-up',
  piece: 'Piece 1',
  recap: 'Recap',
});

export function createPiece(overrides = {}) {
  return { ...defaultPiece(1, 'Etude'), ...overrides };
}

/** Two rounds of 30 s listening and 60 s practice. Phases end at 300, 330, 390, 420 and 480 s. */
export function createTwoRoundConfig(configOverrides = {}, pieceOverrides = {}) {
  return {
    ...DEFAULT_CONFIG,
    warmupName: 'Scales',
    pieces: [createPiece({ listenSec: 30, practiceSec: 60, rounds: 2, ...pieceOverrides })],
    ...configOverrides,
  };
}

export function createTrack(overrides = {}) {
  return {
    id: 'track-1',
    fileName: 'Etude.mp3',
    localPath: 'audio/track-1.mp3',
    durationSec: 60,
    importedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
