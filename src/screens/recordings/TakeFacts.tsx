import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clockText } from '../../domain/typing';
import { factLine } from '../../i18n/format';
import { useServices } from '../../shell/services';
import type { ListedRecording } from '../../store/recordings';
import { Text } from '../../ui/Text';

export function TakeFacts({ take }: { take: ListedRecording }): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  return (
    <>
      <Text numberOfLines={2}>{factLine(...take.pieces.map(({ phaseName }) => phaseName))}</Text>
      <Text variant="caption" tone="muted">
        {factLine(
          take.medium === 'audio' && t('takes.audioOnly'),
          clockText(take.durationSec),
          t('unit.bpm', { bpm: take.bpm }),
          format.size(take.sizeBytes),
        )}
      </Text>
    </>
  );
}
