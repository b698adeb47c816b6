import type { NoteDetails } from '@shn/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShowDialog } from '../dialogs/dialog-host';
import { dateAndTime } from '../i18n/dates';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';

/** Shows the facts about a note that its own screen has no room for. */
export function useDetailsSheet(): (note: NoteDetails, words: number) => Promise<unknown> {
  const { t } = useTranslation();
  const show = useShowDialog();
  return (note, words) => {
    const facts = {
      length: t('editor.words', { count: words }),
      created: dateAndTime(note.createdAt),
      changed: dateAndTime(note.updatedAt),
      notebook: note.notebook?.path.join(' / ') ?? t('notebooks.noNotebook'),
    };
    return show({ title: t('note.details.title') }, () => (
      <ScrollView contentContainerStyle={styles.facts}>
        {Object.entries(facts).map(([name, value]) => (
          <View key={name} style={styles.fact}>
            <Text color="muted">{t(`note.details.${name as keyof typeof facts}`)}</Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
      </ScrollView>
    ));
  };
}

const styles = StyleSheet.create({
  facts: { gap: space.md, padding: space.md },
  fact: { flexDirection: 'row', justifyContent: 'space-between', gap: space.lg },
  value: { flexShrink: 1 },
});
