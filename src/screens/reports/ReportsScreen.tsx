import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LocalDate, mondayOf } from '../../domain/calendar';
import { useStored } from '../../shell/queries';
import { Body, Footer, Screen } from '../../ui/Screen';
import { useToday } from '../shared/useTimed';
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
  const [chosen, setChosen] = useState<LocalDate>();
  const monday = chosen ?? mondayOf(today);
  const report = useStored(['report', monday], (store) => loadReport(store, monday));

  return (
    <Screen title={t('reports.title')}>
      <WeekSelector monday={monday} thisMonday={mondayOf(today)} onChange={setChosen} />
      <Body>
        {report && (
          <>
            <WeekCard report={report} today={today} />
            <SessionList sessions={report.sessions} />
            <TrendCard trend={report.trend} />
            <TempoCard pieces={report.tempos} />
          </>
        )}
      </Body>
      <Footer>
        <ExportCsv monday={monday} />
      </Footer>
    </Screen>
  );
}
