import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import type { Device } from '../device/device';
import { defaultConfig } from '../domain/config';
import { createLocale } from '../i18n/locale';
import { sweepLooseFiles } from '../store/mediaFiles';
import { NewerDatabaseError } from '../store/migrate';
import { openStore } from '../store/store';
import type { Services } from './services';

export type StoreFailure = 'newer' | 'unreadable';

export interface StartUp {
  i18n: I18n;
  queries: QueryClient;
  services: Promise<Services | StoreFailure>;
}

export function startUp(device: Device): StartUp {
  const { i18n, format, cues } = createLocale(device.languageTags);
  // By default, data that has arrived waits for a timer before it is drawn.
  notifyManager.setScheduler(queueMicrotask);
  // The data is local and changes only through the store, so nothing goes stale until a write.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
    },
  });

  async function open(): Promise<Services | StoreFailure> {
    const config = defaultConfig({
      warmup: i18n.t('phase.warmup'),
      piece: i18n.t('phase.piece', { slot: 1 }),
      recap: i18n.t('phase.recap'),
    });
    try {
      const [store] = await Promise.all([
        openStore(device, config, () => void queries.invalidateQueries()),
        // Until a mode is set, an iPhone's silent switch mutes the cues.
        device.audio.setMode('practice').catch(() => undefined),
      ]);
      device.temp.clear();
      await sweepLooseFiles(store);
      return { device, store, format, cues };
    } catch (error) {
      return error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
    }
  }

  return { i18n, queries, services: open() };
}
