import { EDITOR_SHORTCUTS } from '@shn/editor/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { keyboard } from '../platform/keyboard';
import { radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';

export function Keys({ keys }: { keys: string }): ReactNode {
  return (
    <Text variant="small" color="muted">
      {keyboard.spell?.(keys)}
    </Text>
  );
}

export function ShortcutList(props: { commands: { label: string; keys?: string }[] }): ReactNode {
  const { t } = useTranslation();
  const writing = Object.entries(EDITOR_SHORTCUTS).map(([keys, name]) => ({
    label: t(`keys.editor.${name}`),
    keys,
  }));
  const groups = {
    everywhere: props.commands,
    writing: [{ label: t('editor.find'), keys: 'Mod-f' }, ...writing],
  };
  return (
    <ScrollView focusable style={styles.scroller} contentContainerStyle={styles.list}>
      {(['everywhere', 'writing'] as const).map((group) => (
        <View key={group} style={styles.group}>
          <Text variant="label" color="muted" role="heading">
            {t(`keys.${group}`)}
          </Text>
          {groups[group].map(
            ({ label, keys }) =>
              keys && (
                <View key={keys} style={styles.line}>
                  <Text style={styles.label}>{label}</Text>
                  <Keys keys={keys} />
                </View>
              ),
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { borderRadius: radius.sm },
  list: { gap: space.xl, padding: space.md },
  group: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
