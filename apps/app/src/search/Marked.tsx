import { findTerms, type SearchTerm } from '@shn/core';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { themedStyles } from '../theme/theme';

/** For inside a `Text`: `text` with the terms highlighted. */
export function Marked({ text, terms }: { text: string; terms: SearchTerm[] }): ReactNode {
  const styles = useStyles();
  const ranges = findTerms(text, terms);
  return [
    ...ranges.flatMap(({ from, to }, index) => [
      text.slice(ranges[index - 1]?.to ?? 0, from),
      <Text key={from} testID="found" style={styles.found}>
        {text.slice(from, to)}
      </Text>,
    ]),
    text.slice(ranges.at(-1)?.to ?? 0),
  ];
}

const useStyles = themedStyles((colors) => ({
  found: { color: colors.text, backgroundColor: colors.found },
}));
