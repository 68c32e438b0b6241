import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import { useStored } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Body, Footer, Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useLandscape } from '../../ui/useLandscape';
import { useToday } from '../common/useTimed';
import { useStartSession } from '../session/launch';
import { ContinueOffer } from './ContinueOffer';
import { Destinations } from './Destinations';
import { type HomeData, loadHome } from './homeData';
import { RoutineCard } from './RoutineCard';
import { Today } from './Today';

/** Memoized, because `HomeScreen` renders again each time it gains or loses focus. */
const HomeContent = memo(function HomeContent({
  today,
  home,
}: {
  today: LocalDate;
  home: HomeData;
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const startSession = useStartSession();
  const isLandscape = useLandscape();
  const Actions = isLandscape ? Row : Column;

  return (
    <Screen>
      <Body>
        <Row style={styles.header}>
          <Column gap="none" fill>
            <Heading level={1}>{t('home.today')}</Heading>
            <Text variant="caption" tone="muted">
              {format.date(today, 'full')}
            </Text>
          </Column>
          <Button
            label={t('settings.title')}
            icon="settings"
            iconOnly
            onPress={() => router.navigate('/settings')}
          />
        </Row>
        {home.unfinished && <ContinueOffer session={home.unfinished} onContinue={startSession} />}
        <Today today={today} home={home} />
        {home.note !== null && <Notice icon="note" title={t('home.note')} text={home.note} />}
        <RoutineCard setup={home.setup} tracks={home.tracks} />
      </Body>
      <Footer>
        <Actions gap="sm">
          <Button
            label={t('common.start')}
            icon="play"
            kind="primary"
            large
            grow={isLandscape}
            onPress={startSession}
          />
          <Column fill={isLandscape}>
            <Destinations />
          </Column>
        </Actions>
      </Footer>
    </Screen>
  );
});

export function HomeScreen(): ReactNode {
  const today = useToday();
  const home = useStored(['home', today], (store) => loadHome(store, today));
  return home ? <HomeContent today={today} home={home} /> : <Screen />;
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
});
