import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { clockText } from '../../domain/typing';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { TakeComparer } from '../common/TakeComparer';
import { useSend, useSession } from './sessionActor';
import { type SessionViewProps, Stage } from './Stage';

export function Review({ onEnd }: SessionViewProps): ReactNode {
  const { t } = useTranslation();
  const send = useSend();
  const take = useSession(({ context }) => context.recording);
  if (!take) return null;

  const header = (
    <>
      <Heading level={1} variant="heading" fill>
        {t('recap.review')}
      </Heading>
      <Text>{clockText(take.durationSec)}</Text>
    </>
  );
  // Keep lies where Stop was, so that a double tap on Stop loses nothing.
  const controls = (
    <>
      <Row gap="sm" wrap>
        <Button
          label={t('recap.rerecord')}
          icon="again"
          grow
          onPress={() => send({ type: 'RERECORD' })}
        />
        <Button
          label={t('recap.discard')}
          icon="delete"
          grow
          onPress={() => send({ type: 'DISCARD' })}
        />
      </Row>
      <Button
        label={t('recap.keep')}
        icon="check"
        kind="primary"
        large
        onPress={() => send({ type: 'KEEP' })}
      />
    </>
  );

  return (
    <Stage kind="recap" header={header} controls={controls} onEnd={onEnd}>
      <TakeComparer take={take} />
    </Stage>
  );
}
