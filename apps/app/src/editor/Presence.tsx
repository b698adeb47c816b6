import type { LiveSession } from '@shn/core';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../core/hooks';
import { nameAndAddress } from '../people/names';
import { size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Who else has the note open. */
export function Presence({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const ownEmail = useConnection()?.email.toLowerCase();
  const describe = (email: string, name?: string) =>
    email === ownEmail ? t('sharing.otherDevice') : nameAndAddress(t, email, name);
  const people = useSyncExternalStore(session.subscribe, () =>
    [...new Set(session.getPeers().map(({ email, name }) => describe(email, name)))].join(', '),
  );
  if (!people) return null;
  return (
    <View role="status" style={styles.presence}>
      <Icon name="people" color="accent" size={size.smallIcon} />
      <Text variant="caption" color="muted" numberOfLines={2} style={styles.people}>
        {t('sharing.here', { people })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  presence: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  people: { flexShrink: 1 },
});
