import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describe-error';
import { TextField } from '../ui/TextField';
import { useForm } from '../ui/use-form';
import { useShowDialog } from './dialog-host';
import { DialogForm } from './DialogForm';

interface Prompt {
  title: string;
  label: string;
  action: string;
  initial?: string;
  /** If this rejects, the dialog stays open with the text and the reason. */
  submit: (text: string) => Promise<unknown>;
}

/** Asks for one line of text. */
export function usePrompt(): (prompt: Prompt) => void {
  const show = useShowDialog();
  return (prompt) => void show(prompt, (close) => <PromptForm {...prompt} close={() => close()} />);
}

function PromptForm({
  label,
  action,
  initial = '',
  submit,
  close,
}: Prompt & { close: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initial: { text: initial },
    submit: ({ text }) => submit(text).then(close),
    explain: (error) => ({ text: describeError(t, error) }),
  });
  return (
    <DialogForm submit={{ label: action, onPress: form.submit }} onCancel={close}>
      <TextField label={label} {...form.field('text')} autoFocus selectTextOnFocus />
    </DialogForm>
  );
}
