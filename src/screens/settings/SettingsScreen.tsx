import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStored } from '../../shell/queries';
import { readSettings } from '../../store/settings';
import { Body, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackupCard } from './BackupCard';
import { Preferences } from './Preferences';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const saved = useStored(['settings'], (store) => store.read(readSettings));
  // A restore brings its own settings, so the form starts afresh after each.
  const [restores, setRestores] = useState(0);
  return (
    <Screen title={t('settings.title')}>
      {saved && (
        <Body>
          <Preferences key={restores} saved={saved} />
          <BackupCard onRestored={() => setRestores(restores + 1)} />
          <Text variant="caption" tone="muted" centered>
            {t('settings.privacy')}
          </Text>
        </Body>
      )}
    </Screen>
  );
}
