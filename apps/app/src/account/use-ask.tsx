import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { describeError } from '../i18n/describe-error';
import { Banner } from '../ui/Banner';
import { TextField, VERBATIM } from '../ui/TextField';
import { useForm } from '../ui/use-form';
import { useRefresh } from './use-server-data';

export interface Field extends Omit<TextInputProps, 'value'> {
  label: string;
  hint?: string;
  initial?: string;
  /** What is wrong with the text, if anything. */
  check?: (text: string, all: Record<string, string>) => string | false;
  /** The server's refusal, if it is about this field. */
  explain?: (error: Error) => string | false;
}

interface Question<Name extends string, Result> {
  title: string;
  intro?: ReactNode;
  action: string;
  fields: Record<Name, Field>;
  submit: (values: Record<Name, string>) => Promise<Result>;
}

type Ask = <Name extends string, Result>(
  question: Question<Name, Result>,
) => Promise<Result | undefined>;

/** Asks for a change on the server. The dialog stays open, with the reason, until that succeeds. */
export function useAsk(): Ask {
  const show = useShowDialog();
  const refresh = useRefresh();
  return <Name extends string, Result>(question: Question<Name, Result>) =>
    show<Result>(question, (close) => <QuestionForm {...question} close={close} />).finally(
      () => void refresh(),
    );
}

function QuestionForm<Name extends string, Result>(
  props: Question<Name, Result> & { close: (result?: Result) => void },
) {
  const { t } = useTranslation();
  const fields = Object.entries(props.fields) as [Name, Field][];
  const byField = <Value,>(read: (field: Field, name: Name) => Value) =>
    Object.fromEntries(fields.map(([name, field]) => [name, read(field, name)])) as Record<
      Name,
      Value
    >;
  const form = useForm<string>({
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
        <TextField key={name} {...VERBATIM} {...input} {...form.field(name)} />
      ))}
      {!!form.error && <Banner isError message={form.error} />}
    </DialogForm>
  );
}
