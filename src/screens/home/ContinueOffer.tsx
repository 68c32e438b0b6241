import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkpoint } from '../../domain/run';
import { clockText } from '../../domain/typing';
import { useServices } from '../../shell/services';
import type { UnfinishedSession } from '../../store/launch';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useTimed } from '../common/useTimed';

interface ContinueOfferProps {
  session: UnfinishedSession;
  onContinue: (checkpoint: Checkpoint) => void;
}

export function ContinueOffer({
  session: { checkpoint, totalSec, expiresAtMs },
  onContinue,
}: ContinueOfferProps): ReactNode {
  const { t } = useTranslation();
  const { now } = useServices().device;
  const open = useTimed(
    useCallback(() => {
      const leftMs = expiresAtMs - now();
      return leftMs > 0
        ? { value: true, validForMs: leftMs }
        : { value: false, validForMs: Infinity };
    }, [expiresAtMs, now]),
  );

  if (!open) return null;
  return (
    <Notice
      icon="again"
      title={t('home.unfinishedTitle')}
      text={t('home.unfinished', { length: clockText(totalSec) })}
    >
      <Button
        label={t('home.continue')}
        kind="primary"
        grow
        onPress={() => onContinue(checkpoint)}
      />
    </Notice>
  );
}
