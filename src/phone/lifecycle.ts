import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import type { Lifecycle, Presence } from '../device/lifecycle';

function toPresence(state: string | null | undefined): Presence {
  return state === 'background' || state === 'inactive' ? state : 'active';
}

// Android refuses while it has no activity, and a browser while the page is hidden.
function ignoreRefusal(): void {}

export const lifecycle: Lifecycle = {
  presence: () => toPresence(AppState.currentState),

  onPresence(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(toPresence(state)),
    );
    return () => subscription.remove();
  },

  keepAwake() {
    let held = activateKeepAwakeAsync().catch(ignoreRefusal);
    // The hold can lapse while the app is away.
    const stopListening = lifecycle.onPresence((presence) => {
      if (presence === 'active') held = activateKeepAwakeAsync().catch(ignoreRefusal);
    });
    return () => {
      stopListening();
      held.then(() => deactivateKeepAwake()).catch(ignoreRefusal);
    };
  },
};
