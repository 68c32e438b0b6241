import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateRange, type LocalDate, weekFrom } from '../../domain/calendar';
import { useServices } from '../../shell/services';
import { useAction, useProgress } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';
import { exportCsv } from '../../store/exports';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

export function ExportCsv({ monday }: { monday: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const dialogs = useDialogs();
  const { fraction, track } = useProgress();

  const start = useAction(async () => {
    const scope = await dialogs.choose<{ range?: DateRange }>({ title: t('csv.export') }, [
      { label: t('csv.week'), value: { range: weekFrom(monday) } },
      { label: t('csv.all'), value: {} },
    ]);
    if (!scope) return;
    const file = await track((onProgress) => exportCsv(store, scope.range, onProgress));
    if (file) await device.exchange.share(file, 'text/csv');
    else
      await dialogs.tell({
        title: t('csv.nothing'),
        message: scope.range ? t('csv.emptyWeek') : t('home.noSessions'),
      });
  });

  if (fraction !== null) return <ProgressBar label={t('csv.working')} fraction={fraction} />;
  return <Button label={t('csv.export')} icon="share" onPress={start} />;
}
