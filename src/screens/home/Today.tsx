import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { daysOfWeek, type LocalDate, mondayOf } from '../../domain/calendar';
import { tenthsWithin } from '../../domain/trend';
import { useServices } from '../../shell/services';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Dial } from './Dial';
import type { HomeData } from './homeData';

/** Today's minutes against the aim, beside the days practised this week. */
export function Today({ today, home }: { today: LocalDate; home: HomeData }): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const { brass, outline } = usePalette();
  const { thisWeek, dailyAimMin: aim, lastDate } = home;
  const tenths = tenthsWithin(thisWeek, { from: today, to: today });
  const practised = new Set(thisWeek.map(({ localDate }) => localDate));
  const sameYear = lastDate?.slice(0, 4) === today.slice(0, 4);

  return (
    <Row gap="lg" style={styles.today}>
      <View
        accessible
        role="img"
        aria-label={t('home.todayAgainstAim', { minutes: format.minutes(tenths), aim })}
      >
        <Dial fraction={tenths / 10 / aim}>
          <Text variant="title" maxFontSizeMultiplier={1} style={styles.minutes}>
            {format.tenths(tenths)}
          </Text>
          <Text variant="tag" tone="muted" maxFontSizeMultiplier={1.1}>
            {t('home.ofAim', { aim })}
          </Text>
        </Dial>
      </View>
      <Column gap="sm" fill>
        <Text variant="label">{t('home.daysThisWeek', { count: practised.size })}</Text>
        <Row gap="none" style={styles.week}>
          {daysOfWeek(mondayOf(today)).map((day) => (
            <Column
              key={day}
              gap="xs"
              centered
              accessible
              role="img"
              aria-label={t(practised.has(day) ? 'home.practisedOn' : 'home.notPractisedOn', {
                day: format.date(day, 'full'),
              })}
            >
              <View
                style={[
                  styles.day,
                  practised.has(day)
                    ? { backgroundColor: brass, borderColor: brass }
                    : { borderColor: outline },
                ]}
              />
              <Text
                variant="tag"
                tone={day === today ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.3}
                style={day === today && styles.current}
              >
                {format.date(day, 'initial')}
              </Text>
            </Column>
          ))}
        </Row>
        <Text variant="caption" tone="muted">
          {lastDate
            ? t('home.lastSession', {
                date: format.date(lastDate, sameYear ? 'withWeekday' : 'withYear'),
              })
            : t('home.noSessions')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  today: { paddingVertical: space.sm },
  minutes: { fontSize: 32, lineHeight: 38 },
  week: { maxWidth: 260, justifyContent: 'space-between' },
  day: { width: 14, height: 14, borderWidth: 1.5, borderRadius: radius.round },
  current: { textDecorationLine: 'underline' },
});
