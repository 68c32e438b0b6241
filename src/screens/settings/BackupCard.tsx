import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BACKUP_MAX_BYTES, type BackupRefusal, readBackup } from '../../domain/backupFile';
import { MEGABYTE } from '../../domain/limits';
import { useServices } from '../../shell/services';
import { useAction, useProgress } from '../../shell/useAction';
import { useDialogs } from '../../shell/useDialogs';
import { exportBackup } from '../../store/exports';
import { restoreBackup } from '../../store/restore';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function BackupCard({ onRestored }: { onRestored: () => void }): ReactNode {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const dialogs = useDialogs();
  const { fraction, track } = useProgress();

  function refuse(reason: BackupRefusal['refused'] | 'tooLarge'): Promise<unknown> {
    return dialogs.tell({
      title: t('backup.refused'),
      message: t(`backup.${reason}`, { max: BACKUP_MAX_BYTES / MEGABYTE }),
    });
  }

  const backUp = useAction(async () => {
    const file = await track((onProgress) => exportBackup(store, onProgress));
    // A type with an extension of its own would make iOS append that to the name.
    await device.exchange.share(file, 'application/octet-stream');
  });

  const restore = useAction(async () => {
    const file = await device.exchange.pick('any');
    if (!file) return;
    const bytes = await device.temp
      .read(file, BACKUP_MAX_BYTES)
      .finally(() => device.temp.remove(file));
    const backup = bytes === 'tooLarge' ? { refused: bytes } : readBackup(bytes);
    if ('refused' in backup) return refuse(backup.refused);

    const words = { title: t('backup.confirmTitle'), message: t('backup.confirm') };
    if (!(await dialogs.confirm(words, t('backup.restore')))) return;
    const restored = await track((onProgress) => restoreBackup(store, backup, onProgress));
    if (restored === 'damaged') return refuse(restored);
    onRestored();
    return dialogs.tell({
      title: t('backup.restored'),
      message: t('backup.added', { ...restored }),
    });
  });

  return (
    <Card title={t('backup.title')}>
      <Text tone="muted">{t('backup.explanation')}</Text>
      {fraction === null ? (
        <Row gap="sm" wrap>
          <Button label={t('backup.backUp')} icon="share" grow onPress={backUp} />
          <Button label={t('backup.restore')} icon="receive" grow onPress={restore} />
        </Row>
      ) : (
        <ProgressBar label={t('backup.working')} fraction={fraction} />
      )}
    </Card>
  );
}
