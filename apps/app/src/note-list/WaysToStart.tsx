import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useShowNote } from '../navigation/places';
import { Button } from '../ui/Button';

/** What an empty library offers besides a blank note. */
export function WaysToStart(): ReactNode {
  const { t } = useTranslation();
  const { notes } = useCore();
  const { attempt } = useAttempt();
  const showNote = useShowNote();
  const showWelcome = async () => {
    const text = { title: t('welcomeNote.title'), body: t('welcomeNote.body') };
    showNote({ id: await notes.openWelcome(text) });
  };
  return (
    <>
      <Button kind="quiet" label={t('welcomeNote.offer')} onPress={() => attempt(showWelcome)} />
      <Button kind="quiet" label={t('list.import')} onPress={() => router.push('/transfer')} />
    </>
  );
}
