import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS, NAME_LENGTH } from '../../domain/limits';
import { type Settings, settingsSchema } from '../../domain/settings';
import { useServices } from '../../shell/services';
import { useTellFailure } from '../../shell/useAction';
import { writeSettings } from '../../store/settings';
import { Card } from '../../ui/Card';
import { Stepper } from '../../ui/Stepper';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { TestSound } from './TestSound';

/** Each valid change is saved as it is made. */
export function Preferences({ saved }: { saved: Settings }): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const tellFailure = useTellFailure();
  const [edits, setEdits] = useState<Partial<Settings>>({});
  const shown = { ...saved, ...edits };
  const nameFits = settingsSchema.shape.learnerName.safeParse(shown.learnerName).success;

  function change(edit: Partial<Settings>): void {
    setEdits({ ...edits, ...edit });
    const valid = settingsSchema.partial().safeParse(edit).data;
    if (!valid) return;
    store
      .write((db) => writeSettings(db, valid))
      .catch(() => {
        setEdits({});
        return tellFailure();
      });
  }

  return (
    <>
      <Card title={t('settings.practice')}>
        <Stepper
          label={t('settings.dailyAim')}
          value={shown.dailyAimMin}
          range={LIMITS.dailyAimMin}
          step={5}
          onChange={(dailyAimMin) => change({ dailyAimMin })}
        />
        <Toggle
          label={t('settings.autoStart')}
          hint={t('settings.autoStartHint')}
          value={shown.recapAutoStart}
          onChange={(recapAutoStart) => change({ recapAutoStart })}
        />
        <TestSound />
      </Card>
      <Card title={t('settings.csv')}>
        <TextField
          label={t('settings.learnerName')}
          hint={t('settings.learnerNameHint')}
          error={nameFits ? undefined : t('form.textLength', { max: NAME_LENGTH })}
          value={shown.learnerName}
          onChangeText={(learnerName) => change({ learnerName })}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Toggle
          label={t('settings.semicolons')}
          hint={t('settings.semicolonsHint')}
          value={shown.csvSemicolons}
          onChange={(csvSemicolons) => change({ csvSemicolons })}
        />
      </Card>
    </>
  );
}
