import type { ReactNode } from 'react';
import {
  type FieldPath,
  type FieldPathByValue,
  get,
  useController,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Config } from '../../domain/config';
import { NAME_LENGTH } from '../../domain/limits';
import { Fold, type FoldProps } from '../../ui/Fold';
import { Stepper, type StepperProps } from '../../ui/Stepper';
import { type InputProps, TextField } from '../../ui/TextField';
import { Toggle, type ToggleProps } from '../../ui/Toggle';

export type PathTo<Value> = FieldPathByValue<Config, Value>;

export function NumberField({
  name,
  ...props
}: { name: PathTo<number | null> } & Omit<StepperProps, 'value' | 'onChange'>): ReactNode {
  const { value, onChange, ref } = useController<Config, typeof name>({ name }).field;
  return <Stepper {...props} ref={ref} value={value ?? NaN} onChange={onChange} />;
}

export function FlagField({
  name,
  ...props
}: { name: PathTo<boolean> } & Pick<ToggleProps, 'label' | 'hint'>): ReactNode {
  const { value, onChange } = useController<Config, typeof name>({ name }).field;
  return <Toggle {...props} value={value} onChange={onChange} />;
}

/** `error` is shown while the text is invalid. */
export function WordsField({
  name,
  error,
  ...props
}: { name: PathTo<string> } & InputProps): ReactNode {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController<Config, typeof name>({ name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.invalid ? error : undefined}
    />
  );
}

export function NameField(props: { name: PathTo<string>; label: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <WordsField
      {...props}
      returnKeyType="done"
      error={t('form.nameLength', { max: NAME_LENGTH })}
    />
  );
}

/** A field with an error must stay in sight, or Save would be blocked by nothing visible. */
export function useHasError(names: FieldPath<Config>[]): boolean {
  const { errors } = useFormState<Config>({ name: names });
  return names.some((name) => get(errors, name) !== undefined);
}

export function FieldFold({
  names,
  ...props
}: { names: FieldPath<Config>[] } & FoldProps): ReactNode {
  return <Fold {...props} heldOpen={useHasError(names)} />;
}
