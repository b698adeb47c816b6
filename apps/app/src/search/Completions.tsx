import { completeQuery } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useNotebooks } from '../notebooks/queries';
import { useTags } from '../tags/queries';
import { useIsWide } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Button } from '../ui/Button';

interface Props {
  text: string;
  onChoose: (text: string) => void;
}

/** The filters, or a filter's values, that could come next. It keeps its height, so results stay put. */
export function Completions({ text, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const notebooks = useNotebooks() ?? [];
  const tags = useTags() ?? [];
  const isWide = useIsWide();
  const names = {
    notebook: notebooks.map(({ path }) => path.join('/')),
    tag: tags.map(({ title }) => title),
  };
  const fitting = completeQuery(text, names);
  const completions = fitting.length > 0 ? fitting : completeQuery(`${text} `, names);
  return (
    <ScrollView
      horizontal={!isWide}
      role="toolbar"
      aria-label={t('search.filters')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, isWide && styles.twoLines]}
      contentContainerStyle={[styles.completions, isWide && styles.wrapped]}
    >
      {completions.map(({ label, text: completed }) => (
        <Button key={label} kind="quiet" label={label} onPress={() => onChoose(completed)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, minHeight: size.target },
  // A mouse cannot swipe sideways.
  twoLines: { height: 2 * size.target, flexShrink: 0 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  completions: { paddingHorizontal: space.sm },
});
