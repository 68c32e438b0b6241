import { createActorContext } from '@xstate/react';
import { useCallback } from 'react';

import type { SessionEvent } from '../../session/context';
import { sessionMachine } from '../../session/machine';

export const {
  Provider: SessionProvider,
  useActorRef: useSessionActor,
  useSelector: useSession,
} = createActorContext(sessionMachine);

/** The returned function is referentially stable, so effects can list it as a dependency. */
export function useSend(): (event: SessionEvent) => void {
  const actor = useSessionActor();
  return useCallback((event) => actor.send(event), [actor]);
}
