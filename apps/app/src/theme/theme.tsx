import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { host } from '../platform/host';
import { PALETTES, size, type Colors } from './tokens';

type Scheme = keyof typeof PALETTES;

/** The system is asked once, above the screens: each component that asked would add a listener. */
const SchemeContext = createContext<Scheme>('light');

export function useTheme(): { colors: Colors; isDark: boolean } {
  const scheme = use(SchemeContext);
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
    return sheets[use(SchemeContext)];
  };
}

interface ChoiceProps {
  scheme: Scheme | 'system';
  children: ReactNode;
}

/** Colours what is inside it. */
export function Themed({ scheme, children }: ChoiceProps): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme === 'system' ? system : scheme}>{children}</SchemeContext>;
}

/** Colours the system's bars as well. */
export function ThemeChoice({ scheme, children }: ChoiceProps): ReactNode {
  return (
    <Themed scheme={scheme}>
      <SystemBars />
      {children}
    </Themed>
  );
}

function SystemBars() {
  const { colors, isDark } = useTheme();
  useEffect(() => host.applyTheme({ isDark, ...colors }), [colors, isDark]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
