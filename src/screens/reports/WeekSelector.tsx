import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type LocalDate, plusDays, weekFrom } from '../../domain/calendar';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface WeekSelectorProps {
  monday: LocalDate;
  thisMonday: LocalDate;
  onChange: (monday: LocalDate) => void;
}

export function WeekSelector({ monday, thisMonday, onChange }: WeekSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const dates = format.range(weekFrom(monday));
  const caption = monday === thisMonday ? t('reports.thisWeek') : t('reports.toThisWeek');
  return (
    <Row gap="xs" style={styles.selector}>
      <Button
        label={t('reports.previousWeek')}
        icon="previous"
        iconOnly
        onPress={() => onChange(plusDays(monday, -7))}
      />
      <Touchable
        label={`${dates}, ${caption}`}
        style={styles.dates}
        onPress={() => onChange(thisMonday)}
      >
        <Text variant="label" centered>
          {dates}
        </Text>
        <Text variant="caption" tone={monday === thisMonday ? 'muted' : 'brass'} centered>
          {caption}
        </Text>
      </Touchable>
      <Button
        label={t('reports.nextWeek')}
        icon="next"
        iconOnly
        disabled={monday >= thisMonday}
        onPress={() => onChange(plusDays(monday, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: { ...column, paddingHorizontal: space.lg, paddingBottom: space.sm },
  dates: { flex: 1 },
});
