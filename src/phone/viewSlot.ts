import { type ComponentType, type ReactNode, useSyncExternalStore } from 'react';

/** A place on the screen that code outside React can fill and empty. */
export interface ViewSlot {
  View: ComponentType;
  show: (content: ReactNode) => void;
}

export function createViewSlot(): ViewSlot {
  const listeners = new Set<() => void>();
  let shown: ReactNode = null;

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    View: function Slot(): ReactNode {
      return useSyncExternalStore(subscribe, () => shown);
    },
    show(content) {
      shown = content;
      for (const listener of listeners) listener();
    },
  };
}
