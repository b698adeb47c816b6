import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLive } from '../core/hooks';
import { Text } from '../ui/Text';

/** What turning encryption on does to the notes and notebooks that others can see. */
export function AffectedShares(): ReactNode {
  const { t } = useTranslation();
  const things = useLive({
    key: ['shared things'],
    topics: ['note', 'notebook'],
    read: (core) => core.sharing.listShared(),
  });
  if (!things?.length) return null;
  return (
    <>
      <Text variant="label" role="heading">
        {t('sharing.affected.title')}
      </Text>
      <Text color="muted">{t('sharing.affected.advice')}</Text>
      {things.map(({ id, kind, title, members, hasLink }) => (
        <View key={id}>
          <Text numberOfLines={1}>
            {kind === 'notebook'
              ? t('sharing.affected.notebook', { title })
              : title || t('note.untitled')}
          </Text>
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
