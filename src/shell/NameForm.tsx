import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { nameSchema } from '../domain/config';
import { NAME_LENGTH } from '../domain/limits';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';

export interface NameFormProps {
  label: string;
  initial: string;
  onAnswer: (name: string | null) => void;
}

export function NameForm({ label, initial, onAnswer }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const name = nameSchema.safeParse(text).data;
  const showsError = name === undefined && (submitted || text.trim() !== '');

  function submit(): void {
    setSubmitted(true);
    if (name !== undefined) onAnswer(name);
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={showsError ? t('form.nameLength', { max: NAME_LENGTH }) : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
      />
      <Column gap="sm">
        <Button label={t('common.save')} kind="primary" onPress={submit} />
        <Button label={t('common.cancel')} kind="quiet" onPress={() => onAnswer(null)} />
      </Column>
    </>
  );
}
