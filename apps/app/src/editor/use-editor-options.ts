import type { ContentOptions, EditorMode, EditorOptions } from '@shn/editor/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSettings } from '../core/hooks';
import { useIsWide, useTheme } from '../theme/theme';
import { size, space, type } from '../theme/tokens';

/** The space beside a note's text. */
export function useGutter(): number {
  return useIsWide() ? space.xxl : space.lg + space.xs;
}

export function useContentOptions(): ContentOptions {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  return {
    palette: { ...colors, isDark },
    fontSize: (type.body.fontSize + (useIsWide() ? 0 : 1)) * fontScale,
    labels: t('editor.labels', { returnObjects: true }),
    // Beside the page, on the web and in a phone's bundle alike.
    vendorUrl: 'vendor/',
  };
}

export function useEditorOptions(mode: EditorMode, readOnly: boolean): EditorOptions {
  const { plainSource, spellCheck, foldsTicked } = useSettings();
  return {
    ...useContentOptions(),
    mode,
    readOnly,
    plainSource,
    spellCheck,
    foldsTicked,
    measure: size.measure,
    gutter: useGutter(),
  };
}
