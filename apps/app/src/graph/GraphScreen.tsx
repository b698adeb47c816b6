import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLive } from '../core/hooks';
import { Surface } from '../editor/page/Surface';
import { followToNote, type Place } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { SearchBox } from '../search/SearchBox';
import { useTheme } from '../theme/theme';
import { NOTEBOOK_HUES, radius, space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

/** Every note and link; or, with a note's id in the address, those around it. */
export function GraphScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { id: around } = useLocalSearchParams<Place>();
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState('');
  const [hidesOrphans, setHidesOrphans] = useState(false);
  const graph = useLive(
    {
      key: ['graph', around, filter, hidesOrphans, isFocused],
      // Under an open note it is out of sight, and need not follow each save.
      topics: isFocused ? ['note', 'filing', 'notebook', 'tag'] : [],
      read: (core) => core.links.graph({ around, filter, hidesOrphans }),
    },
    { keepPrevious: true },
  );
  const { nodes = [], edges = [], notebooks = [] } = graph ?? {};
  const hues = NOTEBOOK_HUES[isDark ? 'dark' : 'light'];
  const colours = notebooks.map((_, index) => hues[index % hues.length] ?? colors.muted);
  const shownGroups = new Set(nodes.map(({ group }) => group));
  const counts = [
    t('graph.notes', { count: nodes.length }),
    t('graph.links', { count: edges.length }),
  ];

  return (
    <Screen
      title={t(around ? 'graph.local' : 'graph.title')}
      isNested={!!around}
      actions={
        <Chip
          role="checkbox"
          aria-checked={!hidesOrphans}
          icon={hidesOrphans ? 'unchecked' : 'checked'}
          label={t('graph.orphans')}
          onPress={() => setHidesOrphans(!hidesOrphans)}
        />
      }
    >
      <SearchBox label={t('graph.filter')} value={filter} onChangeText={setFilter} />
      <View style={styles.canvas}>
        {graph && nodes.length === 0 && (
          <EmptyState icon="graph" title={t('graph.empty')} advice={t('graph.advice')} />
        )}
        {nodes.length > 0 && (
          <Surface
            page="graph"
            load={() => Promise.resolve('')}
            options={{
              nodes: nodes.map((node) => ({ ...node, title: node.title || t('note.untitled') })),
              edges,
              colours,
              centreId: around,
              palette: { ...colors, isDark },
              label: t('graph.label', { counts: counts.join(', ') }),
            }}
            openNote={(id) => followToNote({}, id)}
          />
        )}
      </View>
      <ScrollView horizontal style={styles.footer} contentContainerStyle={styles.legend}>
        <Text variant="caption" color="muted">
          {counts.join(' · ')}
        </Text>
        {notebooks.map(
          (title, index) =>
            shownGroups.has(index) && (
              <View key={title} style={styles.notebook}>
                <View style={[styles.swatch, { backgroundColor: colours[index] }]} />
                <Text variant="caption">{title}</Text>
              </View>
            ),
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  footer: { flexGrow: 0 },
  legend: { gap: space.lg, padding: space.lg },
  notebook: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
