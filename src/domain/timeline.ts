import { type AudioRef, trackOf } from './audioRef';
import type { Meter } from './clickTrack';
import type { Config, PieceSetup, Slot } from './config';
import { clamp, LIMITS } from './limits';
import { sumOf } from './minutes';
import { type Passage, passageOf } from './passage';

export const PHASE_KINDS = ['warmup', 'listen', 'practice', 'recap'] as const;
export type PhaseKind = (typeof PHASE_KINDS)[number];

/** What a listen phase plays. */
export interface Reference extends Passage {
  track: AudioRef;
  speedPercent: number;
  loops: boolean;
}

export interface Phase {
  kind: PhaseKind;
  name: string;
  plannedSec: number;
  piece?: { slot: Slot; round: number; rounds: number; note: string };
  reference?: Reference;
  click?: Meter;
}

export type Timeline = readonly Phase[];

const SILENT_WHOLE_TRACK_SEC = 60;
const WARMUP_BEATS_PER_BAR = 4;

/** The speed rises to 100% and no further; one set above 100% stays where it is. */
export function speedInRound(piece: PieceSetup, round: number): number {
  const risen = piece.speedPercent + piece.speedStepPercent * (round - 1);
  return Math.min(risen, Math.max(100, piece.speedPercent));
}

export function bpmInRound(firstBpm: number, bpmStep: number, round: number): number {
  return clamp(firstBpm + bpmStep * (round - 1), LIMITS.bpm);
}

function wholeTrackSec(reference: Reference | undefined): number {
  if (!reference) return SILENT_WHOLE_TRACK_SEC;
  const { startSec, endSec, speedPercent } = reference;
  return Math.max(1, Math.round(((endSec - startSec) * 100) / speedPercent));
}

function clickAt(bpm: number | null, beatsPerBar: number): Meter | undefined {
  return bpm === null ? undefined : { bpm, beatsPerBar, countInBeats: 0 };
}

function roundOf(setup: PieceSetup, track: AudioRef | undefined, round: number): Phase[] {
  const { slot, rounds, note, phaseName: name, listenSec, practiceBpm } = setup;
  const piece = { slot, round, rounds, note };
  const reference = track && {
    track,
    ...passageOf(setup, track.durationSec),
    speedPercent: speedInRound(setup, round),
    loops: listenSec !== null,
  };
  const bpm = practiceBpm === null ? null : bpmInRound(practiceBpm, setup.bpmStep, round);
  const click = clickAt(bpm, setup.beatsPerBar);
  return [
    { kind: 'listen', name, plannedSec: listenSec ?? wholeTrackSec(reference), piece, reference },
    { kind: 'practice', name, plannedSec: setup.practiceSec, piece, click },
  ];
}

/** Every phase of a session, in order. The recap, if any, is last and planned at its maximum. */
export function buildTimeline(config: Config, tracks: readonly AudioRef[]): Timeline {
  const warmup: Phase = {
    kind: 'warmup',
    name: config.warmupName,
    plannedSec: config.warmupSec,
    click: clickAt(config.warmupBpm, WARMUP_BEATS_PER_BAR),
  };
  const rounds = config.pieces.flatMap((piece) =>
    roundNumbers(piece).flatMap((round) => roundOf(piece, trackOf(piece, tracks), round)),
  );
  const recap: Phase = { kind: 'recap', name: config.recapName, plannedSec: config.recapMaxSec };
  return config.recapOn ? [warmup, ...rounds, recap] : [warmup, ...rounds];
}

export function roundNumbers({ rounds }: PieceSetup): number[] {
  return Array.from({ length: clamp(rounds, LIMITS.rounds) }, (_, index) => index + 1);
}

export function plannedSec(timeline: Timeline): number {
  return sumOf(timeline, (phase) => phase.plannedSec);
}
