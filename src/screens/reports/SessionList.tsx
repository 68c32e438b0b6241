import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toTenths } from '../../domain/minutes';
import { pieceLabels, type SessionLog } from '../../domain/sessionLog';
import { factLine } from '../../i18n/format';
import { useServices } from '../../shell/services';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Newest first. */
export const SessionList = memo(function SessionList({
  sessions,
}: {
  sessions: readonly SessionLog[];
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const { outline } = usePalette();
  if (sessions.length === 0) return null;

  return (
    <Card title={t('reports.sessions')} gap="sm">
      {sessions.toReversed().map((session) => {
        const when = factLine(
          format.date(session.localDate, 'withWeekday'),
          format.time(session.localTime),
        );
        const minutes = format.minutes(toTenths(session.totalSec));
        const what = factLine(
          session.status === 'ended_early' && t('detail.ended_early'),
          session.planName ?? factLine(...pieceLabels(session)),
        );
        return (
          <Touchable
            key={session.id}
            label={`${when}, ${what}, ${minutes}`}
            onPress={() =>
              router.navigate({ pathname: '/reports/[id]', params: { id: session.id } })
            }
          >
            <Row gap="sm">
              <Column gap="none" fill>
                <Text>{when}</Text>
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {what}
                </Text>
              </Column>
              <Text variant="label">{minutes}</Text>
              <Icon name="next" size={18} color={outline} />
            </Row>
          </Touchable>
        );
      })}
    </Card>
  );
});
