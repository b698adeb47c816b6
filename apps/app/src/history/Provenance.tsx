import type { PastVersion } from '@shn/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameAndAddress } from '../people/names';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';

/** Who wrote a version and on which device, as far as that is known. */
export function describeAuthor(
  t: TFunction,
  { email, device }: PastVersion,
  names: Map<string, string> | undefined,
): string {
  return [email && nameAndAddress(t, email, names?.get(email)), device].filter(Boolean).join(' · ');
}

export function Provenance({
  version,
  author,
}: {
  version: PastVersion;
  author: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.provenance}>
      <Text variant="small" color="muted" numberOfLines={2}>
        {author || t('history.unknownAuthor')}
      </Text>
      {version.isUnverified && (
        <Text variant="caption" color="muted">
          {t('history.unverified')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  provenance: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.sm },
});
