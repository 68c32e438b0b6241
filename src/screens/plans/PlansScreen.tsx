import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStored, useStoredList } from '../../shell/queries';
import { useServices } from '../../shell/services';
import { useAction } from '../../shell/useAction';
import { readTracks } from '../../store/library';
import { readPlan, readPlans } from '../../store/plans';
import { loadSetup, readSavedSetup } from '../../store/setup';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer, ListBody, Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { PlanCard } from './PlanCard';
import { importHandover, readPlanBytes, useImportPlan } from './useImportPlan';
import { useSaveAsPlan } from './useSaveAsPlan';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const importPlan = useImportPlan();
  const saveAsPlan = useSaveAsPlan();
  const [arrival, hold] = importHandover.useHeld();
  const { items, loadMore } = useStoredList(['plans'], readPlans);
  const stored = useStored(['around plans', arrival?.planId], () =>
    store.read(async (db) => ({
      tracks: await readTracks(db),
      inUseId: (await readSavedSetup(db))?.planId,
      arrived: arrival && (await readPlan(db, arrival.planId)),
    })),
  );
  useEffect(() => () => hold(null), [hold]);

  const saveSetup = useAction(async () => saveAsPlan((await loadSetup(store)).config));
  const pickAndImport = useAction(async () => {
    const file = await device.exchange.pick('any');
    if (!file) return;
    const bytes = await readPlanBytes(device.temp, file);
    device.temp.remove(file);
    await importPlan(bytes);
  });

  const arrived = stored?.arrived;
  return (
    <Screen title={t('plans.title')}>
      <ListBody
        // A plan that arrives goes first, and the list starts again from its top.
        key={arrived?.updatedAt}
        items={
          stored &&
          items &&
          (arrived ? [arrived, ...items.filter(({ id }) => id !== arrived.id)] : items)
        }
        firstScreenful={3}
        onEndReached={loadMore}
        empty={<EmptyState icon="plans" title={t('plans.empty')} advice={t('plans.emptyAdvice')} />}
        render={(plan) =>
          stored && (
            <PlanCard
              plan={plan}
              tracks={stored.tracks}
              inUse={plan.id === stored.inUseId}
              importChanges={plan.id === arrival?.planId ? arrival.changes : undefined}
            />
          )
        }
      />
      <Footer>
        <Row gap="sm" wrap>
          <Button label={t('plans.saveAs')} grow onPress={saveSetup} />
          <Button
            label={t('plans.import')}
            icon="receive"
            kind="primary"
            grow
            onPress={pickAndImport}
          />
        </Row>
      </Footer>
    </Screen>
  );
}
