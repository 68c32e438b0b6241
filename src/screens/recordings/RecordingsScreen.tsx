import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStored, useStoredList } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { readRecordings, readSpaceUsed } from '../../store/recordings';
import { EmptyState } from '../../ui/EmptyState';
import { ListBody, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RecordingCard } from './RecordingCard';

export function RecordingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const used = useStored(['space used'], (store) => store.read(readSpaceUsed));
  const { items, loadMore } = useStoredList(['recordings'], readRecordings);
  return (
    <Screen title={t('recordings.title')}>
      <ListBody
        items={items}
        firstScreenful={7}
        onEndReached={loadMore}
        header={
          !!used?.count && (
            <Text tone="muted">
              {t('recordings.used', { count: used.count, size: format.size(used.bytes) })}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="recordings"
            title={t('recordings.empty')}
            advice={t('recordings.emptyAdvice')}
          />
        }
        render={(take) => <RecordingCard take={take} />}
      />
    </Screen>
  );
}
