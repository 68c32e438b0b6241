import { defaultConfig, defaultPiece } from '../../src/domain/config';

export const DEFAULT = defaultConfig({ warmup: 'Warm-up', piece: 'Piece 1', recap: 'Recap' });

export const piece = (changes = {}) => ({
  ...defaultPiece(changes.slot ?? 1, 'Etude'),
  ...changes,
});

/** Listen 30 s and practise 60 s, twice. Its phases end at 300, 330, 390, 420 and 480 s. */
export const twoRounds = (changes = {}, pieceChanges = {}) => ({
  ...DEFAULT,
  warmupName: 'Scales',
  pieces: [piece({ listenSec: 30, practiceSec: 60, rounds: 2, ...pieceChanges })],
  ...changes,
});
