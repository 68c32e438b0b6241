import { useTranslation } from 'react-i18next';

import { useServices } from '../../shell/services';
import { useAction } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';
import { deleteRecording } from '../../store/recordings';

export function useDeleteTake(onDeleted?: () => void): (id: string) => void {
  const { t } = useTranslation();
  const { store } = useServices();
  const dialogs = useDialogs();
  return useAction(async (id: string) => {
    const words = { title: t('takes.deleteTitle'), message: t('takes.deleteMessage') };
    if (!(await dialogs.confirm(words, t('common.delete')))) return;
    await deleteRecording(store, id);
    onDeleted?.();
  });
}
