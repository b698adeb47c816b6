import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { host } from '../platform/host';
import { PALETTES, size, type Colors } from './tokens';

type Scheme = keyof typeof PALETTES;

const SchemeContext = createContext<Scheme | 'system'>('system');

function useScheme(): Scheme {
  const [chosen, system] = [use(SchemeContext), useColorScheme()];
  if (chosen !== 'system') return chosen;
  return system === 'dark' ? 'dark' : 'light';
}

export function useTheme(): { colors: Colors; isDark: boolean } {
  const scheme = useScheme();
  return { colors: PALETTES[scheme], isDark: scheme === 'dark' };
}

/** Whether there is room for three panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}

/** Declares a component's styles once, and gives a hook for those of the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(define(PALETTES.light)),
    dark: StyleSheet.create(define(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export function ThemeChoice(props: { scheme: Scheme | 'system'; children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={props.scheme}>
      <SystemBars />
      {props.children}
    </SchemeContext>
  );
}

function SystemBars() {
  const { colors, isDark } = useTheme();
  useEffect(() => host.applyTheme({ isDark, ...colors }), [colors, isDark]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
