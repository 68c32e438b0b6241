import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../shell/services';
import { useTellFailure } from '../../shell/useAction';
import { launchHandover } from '../session/launch';
import { type PlanBytes, readPlanBytes, useImportPlan } from './useImportPlan';

/** Imports the files that other apps open with this one. During a session they wait for its end. */
export function OpenedFiles(): ReactNode {
  const { exchange, temp } = useServices().device;
  const [launch] = launchHandover.useHeld();
  const [waiting, setWaiting] = useState<{ bytes: PlanBytes }[]>([]);
  const importPlan = useImportPlan();
  const tellFailure = useTellFailure();
  const next = launch ? undefined : waiting[0];

  useEffect(
    () =>
      exchange.onOpened(async (file) => {
        const bytes = await readPlanBytes(temp, file);
        setWaiting((files) => [...files, { bytes }]);
      }),
    [exchange, temp],
  );

  const take = useEffectEvent((bytes: PlanBytes) => {
    void importPlan(bytes)
      .catch(tellFailure)
      .then(() => setWaiting((files) => files.slice(1)));
  });
  useEffect(() => {
    if (next) take(next.bytes);
  }, [next]);

  return null;
}
