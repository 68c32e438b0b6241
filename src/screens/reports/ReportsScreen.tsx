import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LocalDate, mondayOf } from '../../domain/calendar';
import { useStored } from '../../shell/queries';
import { Body, Footer, Screen } from '../../ui/Screen';
import { useToday } from '../common/useTimed';
import { ExportCsv } from './ExportCsv';
import { loadReport } from './reportData';
import { SessionList } from './SessionList';
import { TempoCard } from './TempoCard';
import { TrendCard } from './TrendCard';
import { WeekCard } from './WeekCard';
import { WeekSelector } from './WeekSelector';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedMonday, setSelectedMonday] = useState<LocalDate>();
  const monday = selectedMonday ?? mondayOf(today);
  const report = useStored(['report', monday], (store) => loadReport(store, monday));
  // The chart fills the viewport, so the cards below it render at a lower priority.
  const deferredReport = useDeferredValue(report, null);

  return (
    <Screen title={t('reports.title')}>
      <WeekSelector monday={monday} thisMonday={mondayOf(today)} onChange={setSelectedMonday} />
      <Body>
        {report && <WeekCard report={report} today={today} />}
        {deferredReport && (
          <>
            <SessionList sessions={deferredReport.sessions} />
            <TrendCard trend={deferredReport.trend} />
            <TempoCard pieces={deferredReport.tempos} />
          </>
        )}
      </Body>
      <Footer>
        <ExportCsv monday={monday} />
      </Footer>
    </Screen>
  );
}
