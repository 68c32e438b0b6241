import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toTenths } from '../../domain/minutes';
import { clockText } from '../../domain/typing';
import { splitByName } from '../../domain/week';
import { logOf } from '../../session/logbook';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PhaseLine } from '../../ui/PhaseLine';
import { RoutineStrip } from '../../ui/RoutineStrip';
import { Body, Footer, Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { goHome } from '../common/GoHome';
import { ReflectionCard } from './ReflectionCard';
import { useSession } from './sessionActor';
import { SessionNotices } from './SessionNotices';

export function Summary(): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const context = useSession((state) => state.context);
  const log = logOf(context);
  const take = context.recording;

  return (
    <Screen>
      <Body>
        <Column gap="xs" centered style={styles.head}>
          <Heading level={1} variant="heading" tone="muted" centered>
            {t(`summary.${log.status}`)}
          </Heading>
          <Text variant="figure">{format.minutes(toTenths(log.totalSec))}</Text>
          <Text tone="muted" centered>
            {log.totalSec > 0
              ? t('setup.total', { length: clockText(log.totalSec) })
              : t('summary.nothing')}
          </Text>
        </Column>
        <SessionNotices />
        {log.totalSec > 0 && (
          <>
            <Card>
              <RoutineStrip
                timeline={log.phases.map(({ kind, actualSec }) => ({
                  kind,
                  plannedSec: actualSec,
                }))}
                height={20}
              />
              {splitByName([log]).map(({ name, kind, tenths }) => (
                <PhaseLine key={name} kind={kind} name={name} amount={format.minutes(tenths)} />
              ))}
              <Divider />
              <Row gap="sm">
                <Icon name={take ? 'check' : 'noCamera'} size={18} />
                <Text variant="caption">
                  {take
                    ? t(`summary.${take.medium}`, { length: clockText(take.durationSec) })
                    : t('summary.noVideo')}
                </Text>
              </Row>
            </Card>
            <ReflectionCard />
          </>
        )}
      </Body>
      <Footer>
        <Button label={t('common.done')} kind="primary" onPress={goHome} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.xl, paddingBottom: space.md },
});
