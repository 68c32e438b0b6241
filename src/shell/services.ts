import { type Context, createContext, use } from 'react';

import type { Device } from '../device/device';
import type { Format } from '../i18n/format';
import type { CueScript } from '../session/cue';
import type { Store } from '../store/store';

export interface Services {
  device: Device;
  store: Store;
  format: Format;
  cues: CueScript;
}

export const ServicesContext = createContext<Services | null>(null);

/** The value of a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A provider is missing');
  return value;
}

export function useServices(): Services {
  return useProvided(ServicesContext);
}
