import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import { sumOf } from '../../domain/minutes';
import type { Day, Share, Week } from '../../domain/week';
import { useServices } from '../../shell/services';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

interface DayBarsProps {
  week: Week;
  colors: ReadonlyMap<string, string>;
  /** The name to show alone. */
  chosen: string | null;
  today: LocalDate;
}

const BAR_HEIGHT = 150;

export function DayBars({ week, colors, chosen, today }: DayBarsProps): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const { ink, surface, tint } = usePalette();
  const mostTenths = Math.max(1, ...week.days.map((day) => day.tenths));
  const names = chosen === null ? week.split.map(({ name }) => name) : [chosen];

  /** In the legend's order, so that a name lies at the same level all week. */
  function sharesOf(day: Day): Share[] {
    return names.flatMap((name) =>
      day.split.filter((share) => share.name === name && share.tenths > 0),
    );
  }

  function describe(date: LocalDate, shares: Share[]): string {
    const day = [format.date(date, 'full'), date === today && t('home.today')]
      .filter(Boolean)
      .join(', ');
    const parts = shares.map(({ name, tenths }) => `${name} ${format.minutes(tenths)}`);
    return [`${day}: ${format.minutes(sumOf(shares, (share) => share.tenths))}`, ...parts].join(
      '; ',
    );
  }

  return (
    <View style={[styles.chart, week.tenths > 0 && styles.tall]}>
      {week.days.map((day) => {
        const shares = sharesOf(day);
        const tenths = sumOf(shares, (share) => share.tenths);
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={describe(day.date, shares)}
            style={styles.day}
          >
            {tenths > 0 && (
              <Text variant="tag" tone="muted" maxFontSizeMultiplier={1.1}>
                {format.tenths(tenths)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: (tenths / mostTenths) * BAR_HEIGHT,
                  backgroundColor: tenths > 0 ? surface : tint,
                },
              ]}
            >
              {shares.map(({ name, tenths: flexGrow }) => (
                <View key={name} style={{ flexGrow, backgroundColor: colors.get(name) }} />
              ))}
            </View>
            <View style={[styles.weekday, day.date === today && { backgroundColor: ink }]}>
              <Text
                variant="tag"
                tone={day.date === today ? 'onInk' : 'muted'}
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
              >
                {format.date(day.date, 'weekday')}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: space.sm },
  tall: { minHeight: BAR_HEIGHT + 52 },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: {
    width: '70%',
    maxWidth: 48,
    minHeight: 4,
    flexDirection: 'column-reverse',
    gap: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  weekday: {
    width: '100%',
    maxWidth: 48,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
