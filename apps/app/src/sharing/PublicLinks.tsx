import type { PublicLink } from '@shn/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useLive, useSession } from '../core/hooks';
import { dateAndTime } from '../i18n/dates';
import { log } from '../platform/log';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Choice } from '../ui/Choice';
import { Code } from '../ui/Code';
import { Text } from '../ui/Text';
import { Failure } from './Failure';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS = { never: 0, day: 1, week: 7, month: 30 };
type Expiry = keyof typeof DAYS;

function endOf(expiry: Expiry): string | undefined {
  return DAYS[expiry] ? new Date(Date.now() + DAYS[expiry] * DAY_MS).toISOString() : undefined;
}

export function PublicLinks({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation();
  const links = useLive({
    key: ['public links', noteId],
    topics: ['note', 'encryption', 'account'],
    read: (core) => core.publishing.list(noteId),
  });
  if (!links) return null;
  return (
    <View style={styles.links}>
      <Text variant="label" role="heading">
        {t('sharing.link.title')}
      </Text>
      {links.length === 0 && <NewLink noteId={noteId} />}
      {links.map((link) => (
        <ExistingLink key={link.id} noteId={noteId} link={link} />
      ))}
    </View>
  );
}

function NewLink({ noteId }: { noteId: string }) {
  const { t } = useTranslation();
  const { core, drafts } = useSession();
  const { attempt, isBusy, error } = useAttempt({ isInline: true });
  const [expiry, setExpiry] = useState<Expiry>('never');
  const create = async () => {
    await drafts.saveAll();
    await core.publishing.publish(noteId, endOf(expiry));
  };
  return (
    <>
      <Text variant="small" color="muted">
        {t('sharing.link.advice')}
      </Text>
      <Choice
        label={t('sharing.link.expiry')}
        options={(Object.keys(DAYS) as Expiry[]).map((value) => ({
          value,
          label: t(`sharing.link.lasts.${value}`),
        }))}
        value={expiry}
        onChange={setExpiry}
      />
      <Button label={t('sharing.link.create')} isBusy={isBusy} onPress={() => attempt(create)} />
      <Failure error={error} />
    </>
  );
}

function ExistingLink({
  noteId,
  link: { id, url, expiresAt },
}: {
  noteId: string;
  link: PublicLink;
}) {
  const { t } = useTranslation();
  const { publishing } = useCore();
  const { attempt, isBusy, error } = useAttempt({ isInline: true });
  const [isCopied, setCopied] = useState<boolean>();
  const hasExpired = expiresAt !== null && new Date(expiresAt) < new Date();
  const copy = (text: string) =>
    void setStringAsync(text).then(setCopied, (failure: unknown) => {
      log.failed('copying a link')(failure);
      setCopied(false);
    });
  return (
    <>
      <Text variant="small" color="muted">
        {expiresAt
          ? t(`sharing.link.${hasExpired ? 'expired' : 'until'}`, { time: dateAndTime(expiresAt) })
          : t('sharing.link.untilRevoked')}
      </Text>
      {url ? (
        <Code variant="caption" testID="public-link">
          {url}
        </Code>
      ) : (
        <Text color="muted">{t('errors.locked')}</Text>
      )}
      <Buttons>
        {url && !hasExpired && (
          <Button
            label={t(isCopied ? 'sharing.link.copied' : 'sharing.link.copy')}
            onPress={() => copy(url)}
          />
        )}
        <Button
          label={t('sharing.link.revoke')}
          isBusy={isBusy}
          onPress={() => attempt(() => publishing.unpublish(noteId, id))}
        />
      </Buttons>
      <Failure
        error={error}
        message={isCopied === false ? t('encryption.recovery.notCopied') : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ links: { gap: space.sm, marginTop: space.md } });
