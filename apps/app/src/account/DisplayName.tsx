import { displayNameSchema, LIMITS } from '@shn/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/hooks';
import { usePrompt } from '../dialogs/prompt';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Fact } from './Fact';
import { useRefresh } from './use-server-data';

export function DisplayName({ name }: { name: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { people } = useCore();
  const prompt = usePrompt();
  const refresh = useRefresh();
  const action = t(name ? 'people.changeName' : 'people.addName');

  const change = () =>
    void prompt({
      title: action,
      action: t('common.save'),
      fields: {
        text: {
          label: t('people.yourName'),
          hint: t('people.nameHint'),
          initial: name,
          autoComplete: 'name',
          autoFocus: true,
          maxLength: LIMITS.displayNameLength,
          check: (text) => !displayNameSchema.safeParse(text).success && t('people.nameInvalid'),
        },
      },
      submit: ({ text }) => people.setOwnName(text),
    }).then(refresh);

  return (
    <Section title={t('people.yourName')}>
      <Fact label={name ?? t('people.noName')} detail={t('people.nameUse')}>
        <Button label={action} onPress={change} />
      </Fact>
    </Section>
  );
}
