import { router } from 'expo-router';

import type { Checkpoint } from '../../domain/run';
import { createHandover } from '../../shell/handover';
import { useServices } from '../../shell/services';
import { useAction } from '../../shell/useAction';
import { type Launch, launchFrom, launchNew } from '../../store/launch';

/** Holds a launch for exactly as long as its session is on screen. */
export const launchHandover = createHandover<Launch>();

/** Starts a new session, or carries on from a checkpoint. */
export function useStartSession(): (checkpoint?: Checkpoint) => void {
  const { store } = useServices();
  const [, hold] = launchHandover.useHeld();
  return useAction(async (checkpoint?: Checkpoint) => {
    hold(await (checkpoint ? launchFrom(store, checkpoint) : launchNew(store)));
    router.navigate('/session');
  });
}
