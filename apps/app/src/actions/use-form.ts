import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useAttempt } from './use-attempt';

type Problems<Name extends string> = Partial<Record<Name | 'form', string | false>>;

interface Definition<Name extends string> {
  initial: Record<Name, string>;
  validate?: (values: Record<Name, string>) => Problems<Name>;
  submit: (values: Record<NoInfer<Name>, string>) => Promise<unknown>;
  /** Says which field a failed submission is about; `form` is for none in particular. */
  explain: (error: Error) => Problems<Name>;
}

export interface Form<Name extends string> {
  values: Record<Name, string>;
  /** Props for a `TextField`. */
  field: (name: Name) => TextInputProps & { error?: string };
  error?: string;
  isBusy: boolean;
  submit: () => void;
}

/** A few text fields, checked when they are submitted. What was typed survives a failure. */
export function useForm<Name extends string>(definition: Definition<Name>): Form<Name> {
  const [values, setValues] = useState(definition.initial);
  const [problems, setProblems] = useState<Problems<Name>>({});
  /** What `explain` made of the attempt's error. It is shown for as long as that stands. */
  const [explained, setExplained] = useState<Problems<Name>>({});
  const { attempt, isBusy, error: failure } = useAttempt({ isInline: true });

  const submit = () => {
    const found = definition.validate?.(values) ?? {};
    setProblems(found);
    setExplained({});
    if (Object.values(found).some(Boolean)) return;
    attempt(async () => {
      try {
        await definition.submit(values);
      } catch (error) {
        setExplained(definition.explain(error as Error));
        throw error;
      }
    });
  };
  const problemWith = (name: Name | 'form') => {
    const known = [problems[name], !!failure && explained[name]];
    return known.find((problem) => typeof problem === 'string');
  };

  return {
    values,
    field: (name) => ({
      value: values[name],
      error: problemWith(name),
      onSubmitEditing: submit,
      onChangeText(text) {
        setValues((current) => ({ ...current, [name]: text }));
        for (const set of [setProblems, setExplained])
          set((current) => ({ ...current, [name]: false }));
      },
    }),
    error: problemWith('form'),
    isBusy,
    submit,
  };
}
