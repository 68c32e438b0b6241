import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { remainingSec } from '../../domain/progress';
import type { Phase } from '../../domain/timeline';
import { clockText } from '../../domain/typing';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { Column, Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { BeatDots } from './BeatDots';
import { BigDigits, useDigitSize } from './Centerpiece';
import { useSession } from './sessionActor';

/** Longer phase names use a smaller font, which leaves room for the countdown. */
const MAX_TITLE_LENGTH = 20;

/** The one part of the runner that redraws each second, with the progress bar's filling. */
function Countdown(): ReactNode {
  return (
    <BigDigits>
      {useSession(({ context }) => clockText(remainingSec(context.progress, context.timeline)))}
    </BigDigits>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm" style={[styles.fact, { backgroundColor: usePalette().tint }]}>
      <Icon name={icon} size={18} />
      <Text variant="lead">{text}</Text>
    </Row>
  );
}

export function PhaseDisplay({ phase, paused }: { phase: Phase; paused: boolean }): ReactNode {
  const { t } = useTranslation();
  const soundMissing = useSession(({ context }) => context.soundMissing);
  const { kind, name, piece, reference, click } = phase;
  const word = t(`phase.${kind}`);
  const fontSize = useDigitSize() * Math.min(0.34, 3 / word.length);

  return (
    <>
      <Column gap="xs" centered style={styles.titles}>
        <Row>
          <Icon name={kind} size={fontSize} />
          <Heading
            level={1}
            variant="lead"
            maxFontSizeMultiplier={1}
            style={[styles.word, { fontSize, lineHeight: fontSize * 1.25 }]}
          >
            {word}
          </Heading>
        </Row>
        {name !== word && (
          <Text variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} centered>
            {name}
          </Text>
        )}
      </Column>
      <Countdown />
      {click && <BeatDots beatsPerBar={click.beatsPerBar} />}
      <Row gap="sm" wrap centered style={styles.facts}>
        {paused && <Fact icon="pause" text={t('runner.paused')} />}
        {piece && (
          <Fact
            icon="again"
            text={t('runner.round', { round: piece.round, rounds: piece.rounds })}
          />
        )}
        {reference && reference.speedPercent !== 100 && (
          <Fact icon="speed" text={t('unit.percent', { value: reference.speedPercent })} />
        )}
        {click && <Fact icon="metronome" text={t('unit.bpm', { bpm: click.bpm })} />}
        {click && soundMissing && <Fact icon="warning" text={t('runner.clickMissing')} />}
        {kind === 'listen' && (!reference || soundMissing) && (
          <Fact icon="warning" text={t('runner.referenceMissing')} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { alignSelf: 'stretch' },
  word: { fontWeight: '700', letterSpacing: 1.5, textTransform: 'uppercase' },
  // Keeps its height while empty, so that pausing moves nothing.
  facts: { alignSelf: 'stretch', minHeight: 36, marginTop: space.xs },
  fact: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
