import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { currentPhase } from '../../domain/progress';
import type { Phase } from '../../domain/timeline';
import { clockText } from '../../domain/typing';
import { factLine } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { Centerpiece, useDigitSize } from './Centerpiece';
import { PhaseDisplay } from './PhaseDisplay';
import { useSend, useSession } from './sessionActor';
import { SessionNotices } from './SessionNotices';
import { SessionProgress } from './SessionProgress';
import { type SessionViewProps, Stage } from './Stage';

/** Up to this length, a note fits on the stand at title size. */
const SHORT_NOTE = 60;

export function Runner({ onEnd }: SessionViewProps): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const phase = useSession(({ context }) => currentPhase(context.progress, context.timeline));
  const next = useSession(({ context }) => context.timeline[context.progress.done.length + 1]);
  const paused = useSession((state) => state.matches({ active: { rounds: 'paused' } }));
  const pauseHeight = useDigitSize() * 0.7;

  function describe({ kind, name, plannedSec }: Phase): string {
    const word = t(`phase.${kind}`);
    return factLine(word, name !== word && name !== phase?.name && name, clockText(plannedSec));
  }

  const controls = (
    <>
      <Text tone="muted" centered>
        {t('runner.next', { phase: next ? describe(next) : t('summary.title') })}
      </Text>
      <Button
        label={paused ? t('runner.resume') : t('common.pause')}
        icon={paused ? 'play' : 'pause'}
        kind="primary"
        large
        style={{ minHeight: pauseHeight }}
        onPress={() => send({ type: paused ? 'RESUME' : 'PAUSE' })}
      />
      <Button label={t('runner.skip')} icon="skip" onPress={() => send({ type: 'SKIP' })} />
    </>
  );

  if (!phase) return null;
  const note = phase.piece?.note;
  return (
    <Stage kind={phase.kind} header={<SessionProgress />} controls={controls} onEnd={onEnd}>
      <Centerpiece>
        <SessionNotices />
        <PhaseDisplay phase={phase} paused={paused} />
        {!!note && (
          <Text
            variant={note.length > SHORT_NOTE ? 'lead' : 'title'}
            tone="brass"
            centered
            style={styles.note}
          >
            {note}
          </Text>
        )}
      </Centerpiece>
    </Stage>
  );
}

const styles = StyleSheet.create({
  note: { flexShrink: 0, marginTop: space.sm },
});
