import type { TFunction } from 'i18next';

import type { Adjustment } from '../../domain/planFile/fit';
import type { PlanRefusal } from '../../domain/planFile/read';
import type { FieldPlace } from '../../domain/planFile/schema';
import { clockText } from '../../domain/typing';
import type { Format } from '../../i18n/format';

function fieldName(t: TFunction, { field, piece }: FieldPlace): string {
  const name = t(`field.${field}`);
  return piece === null ? name : `${t('phase.piece', { slot: piece })}, ${name}`;
}

export function describeRefusal(
  t: TFunction,
  refusal: PlanRefusal | { refused: 'tooLarge' | 'unreadable' },
): string {
  return refusal.refused === 'field'
    ? t('import.field', { field: fieldName(t, refusal) })
    : t(`import.${refusal.refused}`);
}

export function describeAdjustment(t: TFunction, format: Format, adjustment: Adjustment): string {
  const { field, to } = adjustment;
  if (typeof to === 'string') return t('import.shortened', { field: fieldName(t, adjustment), to });
  const show = field.startsWith('passage')
    ? format.mark
    : field.endsWith('Sec')
      ? clockText
      : String;
  return t('import.clamped', { field: fieldName(t, adjustment), to: show(to) });
}
