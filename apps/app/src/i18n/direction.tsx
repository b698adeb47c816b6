import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextStyle } from 'react-native';

const RtlContext = createContext(false);

export function useIsRtl(): boolean {
  return use(RtlContext);
}

/** A phone swaps left and right by itself in such a layout. */
const AT_RTL_START: TextStyle = { textAlign: Platform.OS === 'web' ? 'right' : 'left' };

/** Keeps a Latin title in line with the Arabic around it. */
export function useTextAlignment(): TextStyle | undefined {
  return useIsRtl() ? AT_RTL_START : undefined;
}

/** Lays its children out as the app's language is read, unless it is told a direction. */
export function Direction({ is, children }: { is?: 'ltr'; children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const direction = is ?? i18n.dir(i18n.resolvedLanguage);
  const layout =
    Platform.OS === 'web'
      ? { dir: direction, style: styles.fill }
      : { style: [styles.fill, { direction }] };
  return (
    <RtlContext value={direction === 'rtl'}>
      <View {...layout}>{children}</View>
    </RtlContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
