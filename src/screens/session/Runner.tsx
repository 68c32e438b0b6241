import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { currentPhase } from '../../domain/progress';
import type { Phase } from '../../domain/timeline';
import { clockText } from '../../domain/typing';
import { factLine } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { useLandscape } from '../../ui/useLandscape';
import { Centerpiece } from './Centerpiece';
import { PhaseDisplay } from './PhaseDisplay';
import { RunnerControls } from './RunnerControls';
import { useSession } from './sessionActor';
import { SessionNotices } from './SessionNotices';
import { SessionProgress } from './SessionProgress';
import { type SessionViewProps, Stage } from './Stage';
import { TeacherNote } from './TeacherNote';

/** Covers small phones in portrait, and every phone in landscape. */
const MAX_COMPACT_HEIGHT = 700;

export function Runner({ onEnd }: SessionViewProps): ReactNode {
  const { t } = useTranslation();
  const phase = useSession(({ context }) => currentPhase(context.progress, context.timeline));
  const nextPhase = useSession(({ context }) => context.timeline[context.progress.done.length + 1]);
  const isPaused = useSession((state) => state.matches({ active: { rounds: 'paused' } }));
  // The layout depends on the whole session, so that Pause never moves between phases.
  const hasNotes = useSession(({ context }) =>
    context.run.config.pieces.some(({ note }) => note !== ''),
  );
  const isLandscape = useLandscape();
  const isCompact = useSafeAreaFrame().height <= MAX_COMPACT_HEIGHT;
  if (!phase) return null;

  function describePhase({ kind, name, plannedSec }: Phase): string {
    const kindLabel = t(`phase.${kind}`);
    const isNewName = name !== kindLabel && name !== phase?.name;
    return factLine(kindLabel, isNewName && name, clockText(plannedSec));
  }

  const note = phase.piece?.note ? (
    <TeacherNote note={phase.piece.note} isCompact={isCompact} />
  ) : null;
  const controls = (
    <>
      {isLandscape && hasNotes && <Centerpiece>{note}</Centerpiece>}
      <Text tone="muted" centered>
        {t('runner.next', { phase: nextPhase ? describePhase(nextPhase) : t('summary.title') })}
      </Text>
      <RunnerControls isPaused={isPaused} isSingleRow={hasNotes && isCompact && !isLandscape} />
    </>
  );

  return (
    <Stage
      kind={isPaused ? 'paused' : phase.kind}
      header={<SessionProgress />}
      controls={controls}
      onEnd={onEnd}
    >
      <Centerpiece>
        <SessionNotices />
        <PhaseDisplay phase={phase} paused={isPaused} />
        {!isLandscape && note}
      </Centerpiece>
    </Stage>
  );
}
