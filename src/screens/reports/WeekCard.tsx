import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LocalDate, mondayOf } from '../../domain/calendar';
import { useServices } from '../../shell/services';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { DayBars } from './DayBars';
import { Legend } from './Legend';
import { nameColors } from './nameColors';
import type { Report } from './reportData';

function sign(amount: number): string {
  return amount < 0 ? '−' : '+';
}

export const WeekCard = memo(function WeekCard({
  report,
  today,
}: {
  report: Report;
  today: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();
  const { week, change, monday, sessions } = report;
  const colors = nameColors(week.split, usePalette());
  const [lastChosen, setChosen] = useState<string | null>(null);
  const chosen = lastChosen !== null && colors.has(lastChosen) ? lastChosen : null;

  const minutes = sign(change.tenths) + format.minutes(Math.abs(change.tenths));
  const percent =
    change.percent === null
      ? ''
      : ` (${sign(change.tenths)}${t('unit.percent', { value: Math.abs(change.percent) })})`;

  return (
    <Card role="group" aria-label={t('reports.weekTotal')}>
      <Column gap="none">
        <Row gap="sm" wrap style={{ alignItems: 'baseline' }}>
          <Text variant="figure">{format.minutes(week.tenths)}</Text>
          {monday === mondayOf(today) && <Text tone="muted">{t('reports.soFar')}</Text>}
        </Row>
        <Text variant="caption" tone="muted">
          {change.tenths === 0
            ? t('reports.noChange')
            : t('reports.change', { change: minutes + percent })}
        </Text>
      </Column>
      <DayBars week={week} colors={colors} chosen={chosen} today={today} />
      {sessions.length > 0 ? (
        <Legend split={week.split} colors={colors} chosen={chosen} onChoose={setChosen} />
      ) : (
        <Text tone="muted" centered>
          {t('reports.empty')}
        </Text>
      )}
    </Card>
  );
});
