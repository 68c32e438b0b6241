import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS, NOTE_LENGTH } from '../../domain/limits';
import { bpmInRound, roundNumbers, speedInRound } from '../../domain/timeline';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FieldFold, NumberField, useHasError, WordsField } from './fields';
import { ClickFields } from './TempoField';
import type { PieceForm } from './usePiece';

/** "70 → 85 → 100" for the values that the rounds go through. */
function steps(values: number[]): string {
  return [...new Set(values)].filter(Number.isFinite).join(' → ');
}

export function PieceOptions({ form: { path, piece } }: { form: PieceForm }): ReactNode {
  const { t } = useTranslation();
  const { practiceBpm, bpmStep } = piece;
  const rounds = roundNumbers(piece);
  const speeds =
    piece.speedPercent === 100 ? '' : steps(rounds.map((round) => speedInRound(piece, round)));
  const tempos =
    practiceBpm === null
      ? ''
      : steps(rounds.map((round) => bpmInRound(practiceBpm, bpmStep, round)));
  const speedSummary = speeds && t('unit.percent', { value: speeds });
  const tempoSummary = tempos && t('unit.bpm', { bpm: tempos });
  const clickHasError = useHasError([`${path}.bpmStep`, `${path}.beatsPerBar`]);

  return (
    <Column gap="xs">
      <FieldFold
        names={[`${path}.speedPercent`, `${path}.speedStepPercent`]}
        label={t('setup.speed')}
        summary={speedSummary}
      >
        <NumberField
          name={`${path}.speedPercent`}
          label={t('field.speedPercent')}
          range={LIMITS.speedPercent}
          step={5}
        />
        <NumberField
          name={`${path}.speedStepPercent`}
          label={t('field.speedStepPercent')}
          range={LIMITS.speedStepPercent}
          step={5}
        />
        <Text variant="caption" tone="muted">
          {t('setup.speedHint')}
        </Text>
      </FieldFold>

      <FieldFold
        names={[`${path}.practiceBpm`, `${path}.bpmStep`, `${path}.beatsPerBar`]}
        label={t('setup.metronome')}
        summary={tempoSummary}
      >
        <ClickFields
          name={`${path}.practiceBpm`}
          label={t('field.practiceBpm')}
          switchLabel={t('setup.practiceClick')}
        />
        {(practiceBpm !== null || clickHasError) && (
          <>
            <NumberField
              name={`${path}.bpmStep`}
              label={t('field.bpmStep')}
              range={LIMITS.bpmStep}
            />
            <NumberField
              name={`${path}.beatsPerBar`}
              label={t('field.beatsPerBar')}
              range={LIMITS.beatsPerBar}
            />
          </>
        )}
      </FieldFold>

      <FieldFold names={[`${path}.note`]} label={t('field.note')} summary={piece.note.trim()}>
        <WordsField
          name={`${path}.note`}
          label={t('setup.noteHint')}
          error={t('form.textLength', { max: NOTE_LENGTH })}
          multiline
        />
      </FieldFold>
    </Column>
  );
}
