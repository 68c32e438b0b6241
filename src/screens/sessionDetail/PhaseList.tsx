import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { withTenths } from '../../domain/minutes';
import type { PhaseLog } from '../../domain/sessionLog';
import { clockText } from '../../domain/typing';
import { factLine } from '../../i18n/format';
import { useServices } from '../../shell/services';
import { Card } from '../../ui/Card';
import { PhaseLine } from '../../ui/PhaseLine';

export function PhaseList({ phases }: { phases: readonly PhaseLog[] }): ReactNode {
  const { t } = useTranslation();
  const { format } = useServices();

  function describe({
    kind,
    phaseName,
    round,
    bpm,
    skipped,
    actualSec,
    plannedSec,
  }: PhaseLog): string {
    const word = t(`phase.${kind}`);
    const [actual, planned] = [clockText(actualSec), clockText(plannedSec)];
    return factLine(
      round === null ? word !== phaseName && word : `${word} ${round}`,
      kind === 'recap' || actual === planned ? actual : t('detail.ofPlanned', { actual, planned }),
      bpm !== null && t('unit.bpm', { bpm }),
      skipped && t('detail.skipped'),
    );
  }

  return (
    <Card title={t('detail.phases')}>
      {withTenths(phases).map(([phase, tenths], index) => (
        <PhaseLine
          key={index}
          kind={phase.kind}
          name={phase.phaseName}
          detail={describe(phase)}
          amount={format.minutes(tenths)}
        />
      ))}
    </Card>
  );
}
