import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { weekFrom } from '../../domain/calendar';
import type { WeekTotal } from '../../domain/trend';
import { useServices } from '../../shell/services';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { DateAxis } from './DateAxis';

export const TrendCard = memo(function TrendCard({
  trend,
}: {
  trend: readonly WeekTotal[];
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const { ink, brass, tint } = usePalette();
  const mostTenths = Math.max(...trend.map(({ tenths }) => tenths));
  if (mostTenths === 0) return null;

  return (
    <Card title={t('reports.trend')} gap="sm">
      <Text variant="caption" tone="muted">
        {t('reports.bestWeek', { minutes: format.minutes(mostTenths) })}
      </Text>
      <View style={styles.chart}>
        {trend.map(({ monday, tenths }, index) => {
          const color = index === trend.length - 1 ? ink : brass;
          return (
            <View
              key={index}
              accessible
              role="img"
              aria-label={`${format.range(weekFrom(monday))}: ${format.minutes(tenths)}`}
              style={[
                styles.bar,
                {
                  height: `${(tenths / mostTenths) * 100}%`,
                  backgroundColor: tenths > 0 ? color : tint,
                },
              ]}
            />
          );
        })}
      </View>
      <DateAxis dates={trend.map(({ monday }) => monday)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  chart: { height: 88, flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  bar: { flex: 1, minHeight: 4, borderRadius: 4 },
});
