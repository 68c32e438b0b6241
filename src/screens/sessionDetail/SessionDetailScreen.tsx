import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toTenths } from '../../domain/minutes';
import { factLine } from '../../i18n/format';
import { useStored, useStoredOnce } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { useAction } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';
import { readSession } from '../../store/history';
import { readTakeOf } from '../../store/recordings';
import { deleteSession } from '../../store/sessions';
import { Button } from '../../ui/Button';
import { Body, goBack, Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GoHome } from '../common/GoHome';
import { TakePlayer } from '../common/TakePlayer';
import { useDeleteTake } from '../common/useDeleteTake';
import { PhaseList } from './PhaseList';
import { SessionFacts } from './SessionFacts';

export function SessionDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, format } = useServices();
  const dialogs = useDialogs();
  const { id } = useLocalSearchParams<{ id: string }>();
  const take = useStored(
    ['take of', id],
    async () => (await store.read((db) => readTakeOf(db, id))) ?? null,
  );
  const session = useStoredOnce(
    ['session', id],
    async () => (await store.read((db) => readSession(db, id))) ?? null,
  );
  const deleteTake = useDeleteTake();

  const remove = useAction(async () => {
    const words = { title: t('detail.deleteTitle'), message: t('detail.deleteMessage') };
    if (!(await dialogs.confirm(words, t('common.delete')))) return;
    await deleteSession(store, id);
    goBack();
  });

  if (session === null) return <GoHome />;
  return (
    <Screen title={t('detail.title')}>
      {session && (
        <Body>
          <Column gap="none">
            <Text variant="figure">{format.minutes(toTenths(session.totalSec))}</Text>
            <Text tone="muted">
              {factLine(
                format.date(session.localDate, 'withYear'),
                format.time(session.localTime),
                t(`detail.${session.status}`),
              )}
            </Text>
          </Column>
          <SessionFacts session={session} />
          {take && (
            <View style={styles.take}>
              <TakePlayer take={take} autoPlay={false} />
            </View>
          )}
          <PhaseList phases={session.phases} />
          {take && (
            <Button
              label={t('takes.delete')}
              icon="noCamera"
              kind="danger"
              onPress={() => deleteTake(take.id)}
            />
          )}
          <Button label={t('detail.delete')} icon="delete" kind="danger" onPress={remove} />
        </Body>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  take: { minHeight: 260 },
});
