import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useSend, useSession } from './sessionActor';

/** What the learner should know about the log, on whichever view is showing. */
export function SessionNotices(): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const wasAway = useSession(({ context }) => context.absentFrom !== null);
  const logFailed = useSession(({ context }) => context.logFailed);
  return (
    <>
      {wasAway && (
        <Notice text={t('runner.away')}>
          <Button
            label={t('runner.strikeAway')}
            kind="primary"
            grow
            onPress={() => send({ type: 'STRIKE_ABSENCE' })}
          />
          <Button
            label={t('runner.countAway')}
            kind="quiet"
            grow
            onPress={() => send({ type: 'ACCEPT_ABSENCE' })}
          />
        </Notice>
      )}
      {logFailed && (
        <Notice icon="warning" text={t('runner.logFailed')}>
          <Button
            label={t('common.tryAgain')}
            kind="primary"
            grow
            onPress={() => send({ type: 'SAVE' })}
          />
        </Notice>
      )}
    </>
  );
}
