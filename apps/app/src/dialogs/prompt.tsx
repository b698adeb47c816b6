import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useForm } from '../actions/use-form';
import { describeError } from '../i18n/describe-error';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/TextField';
import { useShowDialog } from './dialog-host';
import { DialogForm } from './DialogForm';

export interface Field extends Omit<TextInputProps, 'value'> {
  label: string;
  hint?: string;
  initial?: string;
  /** What is wrong with the text, if anything. */
  check?: (text: string, all: Record<string, string>) => string | false;
  /** Why the submission failed, if that is about this field. */
  explain?: (error: Error) => string | false;
}

interface Prompt<Name extends string, Result> {
  title: string;
  intro?: ReactNode;
  action: string;
  fields: Record<Name, Field>;
  /** If this rejects, the dialog stays open with the text and the reason. */
  submit: (values: Record<Name, string>) => Promise<Result>;
}

/** Asks for text in a dialog. Resolves to what `submit` gave, or to undefined if it was dismissed. */
export function usePrompt(): <Name extends string, Result>(
  prompt: Prompt<Name, Result>,
) => Promise<Result | undefined> {
  const show = useShowDialog();
  return (prompt) => show(prompt, (close) => <PromptForm {...prompt} close={close} />);
}

/** The fields of a prompt for one line, which is a name unless `label` says otherwise. */
export function oneLine(
  t: TFunction,
  initial = '',
  label: string = t('common.name'),
): { text: Field } {
  const explain = (error: Error) => describeError(t, error);
  return { text: { label, initial, explain, autoFocus: true, selectTextOnFocus: true } };
}

function PromptForm<Name extends string, Result>(
  props: Prompt<Name, Result> & { close: (result?: Result) => void },
) {
  const { t } = useTranslation();
  const fields = Object.entries<Field>(props.fields);
  const byField = <Value,>(read: (field: Field, name: string) => Value) =>
    Object.fromEntries(fields.map(([name, field]) => [name, read(field, name)]));
  const form = useForm({
    initial: byField(({ initial = '' }) => initial),
    validate: (values) => byField(({ check }, name) => check?.(values[name] ?? '', values)),
    submit: (values) => props.submit(values).then(props.close),
    explain(error) {
      const problems = byField(({ explain }) => explain?.(error));
      return Object.values(problems).some(Boolean) ? problems : { form: describeError(t, error) };
    },
  });
  return (
    <DialogForm
      submit={{ label: props.action, onPress: form.submit, isBusy: form.isBusy }}
      onCancel={() => props.close()}
    >
      {props.intro}
      {fields.map(([name, { initial, check, explain, ...input }]) => (
        <TextField key={name} {...input} {...form.field(name)} />
      ))}
      {!!form.error && <Banner isError message={form.error} />}
    </DialogForm>
  );
}
