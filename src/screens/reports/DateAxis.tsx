import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import { useServices } from '../../shell/services';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** The first and the last of a chart's dates, under its two ends. */
export function DateAxis({ dates }: { dates: readonly LocalDate[] }): ReactNode {
  const { format } = useServices();
  const ends = dates.filter((_, index) => index === 0 || index === dates.length - 1);
  return (
    <Row aria-hidden style={styles.axis}>
      {ends.map((date) => (
        <Text key={date} variant="tag" tone="muted">
          {format.date(date, 'dayAndMonth')}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
});
