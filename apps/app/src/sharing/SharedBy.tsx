import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNaming } from '../people/names';
import { size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useSharing } from './queries';

/** Under the title of someone else's note or notebook: whose it is, and whether the server can read it. */
export function SharedBy({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const shared = useSharing(id);
  const name = useNaming();
  if (!shared?.owner || shared.role === 'owner') return null;
  const from = t(`sharing.from.${shared.role}`, { email: name(shared.owner.email) });
  return (
    <View style={styles.line}>
      <Icon name="people" size={size.smallIcon} />
      <Text variant="caption" color="muted" style={styles.text}>
        {shared.isEncrypted ? from : `${from} ${t('sharing.notEncrypted')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  text: { flex: 1 },
});
