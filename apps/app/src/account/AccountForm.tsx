import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../actions/use-form';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Pane } from '../ui/Pane';
import { Text } from '../ui/Text';
import { WayBack } from './WayBack';

interface Props {
  kind: 'connect' | 'setup' | 'admin';
  form: Pick<Form<string>, 'error' | 'isBusy' | 'submit'>;
  children: ReactNode;
}

/** The page around the fields of signing in and of setting up a server. */
export function AccountForm({ kind, form, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Pane>
      <WayBack />
      <Column isCentred>
        <Text variant="display" role="heading">
          {t(`account.${kind}.title`)}
        </Text>
        <Text color="muted">{t(`account.${kind}.intro`)}</Text>
        {children}
        {!!form.error && <Banner isError message={form.error} />}
        <Button
          kind="primary"
          label={t(`account.${kind}.submit`)}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      </Column>
    </Pane>
  );
}
