import { Stack, usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionSnapshot } from '../../session/machine';
import { useServices } from '../../shell/services';
import { useToast } from '../../shell/ToastHost';
import { Choices, Dialog } from '../../ui/Dialog';
import { usePalette } from '../../ui/theme';
import { GoHome } from '../common/GoHome';
import { Filming } from './Filming';
import { launchHandover } from './launch';
import { Review } from './Review';
import { Runner } from './Runner';
import { SessionProvider, useSession, useSessionActor } from './sessionActor';
import { Summary } from './Summary';

const VIEWS = { runner: Runner, filming: Filming, review: Review, summary: Summary };

function viewOf(state: SessionSnapshot): keyof typeof VIEWS {
  if (state.matches('summary')) return 'summary';
  if (state.matches({ active: { recap: 'review' } })) return 'review';
  return state.matches({ active: 'recap' }) ? 'filming' : 'runner';
}

function CurrentView(): ReactNode {
  const { t } = useTranslation();
  const { statusBar } = usePalette();
  const toast = useToast();
  const actor = useSessionActor();
  const view = useSession(viewOf);
  const isCountingDown = useSession((state) => state.hasTag('getReady'));
  const [askingToEnd, setAskingToEnd] = useState(false);
  const View = VIEWS[view];
  if (view === 'summary' && askingToEnd) setAskingToEnd(false);

  usePreventRemove(view !== 'summary', () => setAskingToEnd(true));

  useEffect(() => {
    const subscription = actor.on('*', ({ type }) => toast(t(`recap.${type}`)));
    return () => subscription.unsubscribe();
  }, [actor, toast, t]);

  // Recording must not start automatically behind the End dialog.
  useEffect(() => {
    if (askingToEnd && isCountingDown) actor.send({ type: 'WAIT' });
  }, [actor, askingToEnd, isCountingDown]);

  // If a view throws, this runs before the actor is stopped, and the log is saved to the second.
  useLayoutEffect(() => () => actor.send({ type: 'SAVE' }), [actor]);

  function answer(end: boolean): void {
    setAskingToEnd(false);
    if (end) actor.send({ type: 'END' });
  }

  return (
    <>
      <Stack.Screen options={{ statusBarStyle: view === 'summary' ? statusBar : 'light' }} />
      <View onEnd={() => setAskingToEnd(true)} />
      <Dialog
        visible={askingToEnd}
        title={t('runner.endTitle')}
        message={t('runner.endMessage')}
        onCancel={() => answer(false)}
      >
        <Choices
          choices={[
            { label: t('runner.endConfirm'), value: true, kind: 'danger' },
            { label: t('common.cancel'), value: false, kind: 'quiet' },
          ]}
          onChoose={answer}
        />
      </Dialog>
    </>
  );
}

/** One actor runs the session. Runner, recap and summary are views of it. */
export function SessionScreen(): ReactNode {
  const { device, store, cues } = useServices();
  const [launch, hold] = launchHandover.useHeld();
  useEffect(() => () => hold(null), [hold]);

  if (!launch) return <GoHome />;
  return (
    <SessionProvider options={{ input: { ...launch, device, store, cues } }}>
      <CurrentView />
    </SessionProvider>
  );
}
