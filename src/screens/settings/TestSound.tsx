import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSoundCheck } from '../../session/soundCheck';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

export function TestSound(): ReactNode {
  const { t } = useTranslation();
  const { device, cues } = useServices();
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (playing) return playSoundCheck(device, cues, () => setPlaying(false));
  }, [playing, device, cues]);

  return (
    <>
      <Button
        label={t('settings.testSound')}
        icon={playing ? 'stop' : 'voice'}
        aria-busy={playing}
        onPress={() => setPlaying(!playing)}
      />
      <Text variant="caption" tone="muted">
        {t('settings.testSoundHint')}
      </Text>
    </>
  );
}
