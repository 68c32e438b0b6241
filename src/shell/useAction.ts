import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OnProgress } from '../store/slices';
import { useDialogs } from './useDialogs';

export function useTellFailure(): () => Promise<unknown> {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  return () => dialogs.tell({ title: t('failure.actionTitle'), message: t('failure.action') });
}

/** A press handler for work that takes time. A second press is ignored, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const tellFailure = useTellFailure();
  const busy = useRef(false);

  return (...args) => {
    if (busy.current) return;
    busy.current = true;
    void work(...args)
      .catch(tellFailure)
      .finally(() => (busy.current = false));
  };
}

export interface Tracked {
  /** Null while nothing runs. */
  fraction: number | null;
  track: <Result>(job: (onProgress: OnProgress) => Promise<Result>) => Promise<Result>;
}

/** The progress of a long job, for a bar to show. */
export function useProgress(): Tracked {
  const [fraction, setFraction] = useState<number | null>(null);
  return {
    fraction,
    track(job) {
      setFraction(0);
      return job(setFraction).finally(() => setFraction(null));
    },
  };
}
