import { FlashList } from '@shopify/flash-list';
import { compareTexts, type DiffRow, type NoteText, type Span } from '@shn/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Run, View } from 'react-native';
import { themedStyles, useIsWide } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';

type Side = 'before' | 'after';
const SIDES = ['before', 'after'] as const;
const SIGNS = { before: '−', after: '+' };

type Props = Record<Side, NoteText & { label: string }>;

const asOneText = ({ title, body }: NoteText) => `${title}\n\n${body}`;

/** Two versions of a note: side by side where there is room, and else line under line. */
export function DiffView(versions: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [before, after] = [asOneText(versions.before), asOneText(versions.after)];
  const rows = useMemo(() => compareTexts(before, after), [before, after]);
  return (
    <View style={styles.view}>
      <View style={styles.legend}>
        {SIDES.map((side) => (
          <Text key={side} variant="label" style={[styles.cell, styles.key, styles[side]]}>
            {SIGNS[side]} {versions[side].label}
          </Text>
        ))}
      </View>
      <FlashList
        data={rows}
        renderItem={({ item }) => <Line row={item} />}
        getItemType={({ kind }) => kind}
        contentContainerStyle={styles.lines}
        ListEmptyComponent={
          <Text color="muted" style={styles.aside}>
            {t('diff.same')}
          </Text>
        }
      />
    </View>
  );
}

function Line({ row }: { row: DiffRow }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (row.kind === 'skipped') {
    return (
      <Text variant="caption" color="muted" style={styles.aside}>
        {t('diff.skipped', { count: row.lines })}
      </Text>
    );
  }
  const sides = isWide
    ? SIDES
    : row.kind === 'same'
      ? [SIDES[0]]
      : SIDES.filter((side) => row[side]);
  return (
    <View style={isWide && styles.columns}>
      {sides.map((side) => (
        <View key={side} style={isWide && styles.column}>
          {row.kind === 'same' ? (
            <Cell spans={[{ text: row.text, isChanged: false }]} />
          ) : (
            row[side] && <Cell spans={row[side]} side={side} />
          )}
        </View>
      ))}
    </View>
  );
}

function Cell({ spans, side }: { spans: Span[]; side?: Side }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, side && styles[side]]}>
      <Text variant="small" color="muted" style={styles.sign}>
        {side ? SIGNS[side] : ' '}
      </Text>
      <Text variant="small" selectable style={styles.column}>
        {spans.map(({ text, isChanged }, index) => (
          <Run key={index} style={isChanged && side && styles[`${side}Word`]}>
            {text}
          </Run>
        ))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  view: { flex: 1 },
  legend: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  key: { flex: 1, paddingVertical: space.sm, borderRadius: radius.sm },
  lines: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  columns: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1 },
  cell: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.sm, paddingVertical: 2 },
  sign: { width: space.lg, minHeight: space.lg + space.xs },
  aside: { padding: space.md, textAlign: 'center' },
  before: { backgroundColor: colors.dangerWash },
  after: { backgroundColor: colors.addedWash },
  beforeWord: { backgroundColor: colors.removedMark },
  afterWord: { backgroundColor: colors.addedMark },
}));
