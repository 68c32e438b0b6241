import { useTranslation } from 'react-i18next';

import { type Choice, Choices } from '../ui/Dialog';
import { AskContext, type DialogWords } from './DialogHost';
import { NameForm, type NameFormProps } from './NameForm';
import { useProvided } from './services';

export interface Dialogs {
  tell: (words: DialogWords) => Promise<unknown>;
  /** For a step that loses something. */
  confirm: (words: DialogWords, action: string) => Promise<boolean>;
  choose: <Value>(words: DialogWords, choices: readonly Choice<Value>[]) => Promise<Value | null>;
  askName: (words: DialogWords, field: Omit<NameFormProps, 'onAnswer'>) => Promise<string | null>;
}

export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const ask = useProvided(AskContext);

  function choose<Value>(
    words: DialogWords,
    choices: readonly Choice<Value>[],
  ): Promise<Value | null> {
    const cancel: Choice<null> = { label: t('common.cancel'), value: null, kind: 'quiet' };
    return ask<Value>(words, (answer) => (
      <Choices choices={[...choices, cancel]} onChoose={answer} />
    ));
  }

  return {
    choose,
    tell: (words) =>
      ask(words, (answer) => (
        <Choices
          choices={[{ label: t('common.ok'), value: null, kind: 'primary' }]}
          onChoose={answer}
        />
      )),
    confirm: async (words, label) =>
      (await choose(words, [{ label, value: true, kind: 'danger' }])) ?? false,
    askName: (words, field) =>
      ask<string>(words, (answer) => <NameForm {...field} onAnswer={answer} />),
  };
}
