import { createContext, type ReactNode, useState } from 'react';

import { useProvided } from './services';

type Held<Value> = [value: Value | null, hold: (value: Value | null) => void];

export interface Handover<Value> {
  Provider: (props: { children: ReactNode }) => ReactNode;
  useHeld: () => Held<Value>;
}

/** Carries a value from one screen to another in memory, so that no link or reload can repeat it. */
export function createHandover<Value>(): Handover<Value> {
  const HeldContext = createContext<Held<Value> | null>(null);
  return {
    Provider: function Provider({ children }) {
      return <HeldContext value={useState<Value | null>(null)}>{children}</HeldContext>;
    },
    useHeld: () => useProvided(HeldContext),
  };
}
