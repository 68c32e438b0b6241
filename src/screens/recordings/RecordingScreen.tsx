import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredOnce } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { readRecording } from '../../store/recordings';
import { Button } from '../../ui/Button';
import { Body, goBack, Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { GoHome } from '../common/GoHome';
import { TakeComparer } from '../common/TakeComparer';
import { useDeleteTake } from '../common/useDeleteTake';
import { TakeFacts } from './TakeFacts';

export function RecordingScreen(): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const take = useStoredOnce(
    ['recording', id],
    async (store) => (await store.read((db) => readRecording(db, id))) ?? null,
  );
  const deleteTake = useDeleteTake(goBack);

  if (take === null) return <GoHome />;
  if (!take) return <Screen />;
  return (
    <Screen title={format.date(take.localDate, 'withYear')}>
      <Body>
        <TakeComparer take={take} />
        <Row>
          <Column gap="none" fill>
            <TakeFacts take={take} />
          </Column>
          <Button
            label={t('takes.delete')}
            icon="delete"
            iconOnly
            kind="danger"
            onPress={() => deleteTake(id)}
          />
        </Row>
      </Body>
    </Screen>
  );
}
