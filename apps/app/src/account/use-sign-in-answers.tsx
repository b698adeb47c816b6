import type { NotesChoice, OtherAccountQuestion, SignInAnswers } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../core/hooks';
import { useConfirm } from '../dialogs/confirm';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useWarnOfRemoval } from './use-warn-of-removal';

const CHOICES = [
  { choice: 'set-aside', icon: 'notebook' },
  { choice: 'add', icon: 'import' },
  { choice: 'remove', icon: 'trash' },
] as const;

/** Puts to the user what signing in must ask. */
export function useSignInAnswers(): SignInAnswers {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const show = useShowDialog();
  const confirm = useConfirm();
  const warn = useWarnOfRemoval();

  return {
    async otherAccount(question) {
      // Text that is saved any later would land among the next account's notes.
      await drafts.saveAll();
      const choice = await show<NotesChoice>({ title: t('account.other.title') }, (close) => (
        <NotesChoices {...question} close={close} />
      ));
      return choice === 'remove' && !(await warn()) ? undefined : choice;
    },
    encryptAccount: () => confirm(t('account.encrypt', { returnObjects: true })),
  };
}

function NotesChoices({
  owner,
  canAdd,
  close,
}: OtherAccountQuestion & { close: (choice?: NotesChoice) => void }) {
  const { t } = useTranslation();
  return (
    <DialogForm submit={{ kind: 'secondary', label: t('common.cancel'), onPress: () => close() }}>
      <Text color="muted">
        {owner
          ? t('account.belongTo', { email: owner.email, url: owner.url })
          : t('account.other.inTheWay')}
      </Text>
      <View>
        {CHOICES.filter(({ choice }) => canAdd || choice !== 'add').map(({ choice, icon }) => (
          <Row
            key={choice}
            icon={icon}
            {...t(`account.other.${choice}`, { returnObjects: true })}
            isDanger={choice === 'remove'}
            onPress={() => close(choice)}
          />
        ))}
      </View>
    </DialogForm>
  );
}
