import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLive } from '../core/hooks';
import { Text } from '../ui/Text';

/** What turning encryption on does to the notes that others can see. */
export function AffectedShares(): ReactNode {
  const { t } = useTranslation();
  const notes = useLive({
    key: ['shared notes'],
    topics: ['note'],
    read: (core) => core.sharing.listShared(),
  });
  if (!notes?.length) return null;
  return (
    <>
      <Text variant="label" role="heading">
        {t('sharing.affected.title')}
      </Text>
      <Text color="muted">{t('sharing.affected.advice')}</Text>
      {notes.map(({ id, title, members, hasLink }) => (
        <View key={id}>
          <Text numberOfLines={1}>{title || t('note.untitled')}</Text>
          <Text variant="small" color="muted">
            {[
              ...members.map(({ email }) => email),
              ...(hasLink ? [t('sharing.link.title')] : []),
            ].join(', ')}
          </Text>
        </View>
      ))}
    </>
  );
}
