import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';

/** Asks before unsaved edits are left behind. Call what it returns once they have been saved. */
export function useLeaveGuard(hasEdits: boolean): () => void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const [leaving, setLeaving] = useState(false);

  const askFirst = useAction(async (leave: () => void) => {
    const words = { title: t('setup.leaveTitle'), message: t('setup.leaveMessage') };
    if (!(await dialogs.confirm(words, t('setup.leave')))) return;
    setLeaving(true);
    leave();
  });
  const stopGuarding = usePreventRemove(hasEdits && !leaving, ({ repeat }) => askFirst(repeat));

  return () => {
    setLeaving(true);
    stopGuarding();
  };
}
