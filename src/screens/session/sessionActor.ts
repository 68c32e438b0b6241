import { createActorContext } from '@xstate/react';

import type { SessionEvent } from '../../session/context';
import { sessionMachine } from '../../session/machine';

export const {
  Provider: SessionProvider,
  useActorRef: useSessionActor,
  useSelector: useSession,
} = createActorContext(sessionMachine);

export function useSend(): (event: SessionEvent) => void {
  const actor = useSessionActor();
  return (event) => actor.send(event);
}
