import type { ContentOptions, EditorMode, EditorOptions } from '@shn/editor/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSettings } from '../core/hooks';
import { useIsWide, useTheme } from '../theme/theme';
import { space, type } from '../theme/tokens';
import { useTypography } from './typography';

function useFontSize(): number {
  return (type.body.fontSize + (useIsWide() ? 0 : 1)) * useWindowDimensions().fontScale;
}

/** The column of a note's text, which its heading lines up with. */
export function useTextColumn(): Pick<
  EditorOptions,
  'typeface' | 'fontSize' | 'measure' | 'gutter'
> {
  const { stack, scale, measure } = useTypography();
  const fontSize = useFontSize() * scale;
  return {
    typeface: stack,
    fontSize,
    measure: Math.round(measure * fontSize),
    gutter: useIsWide() ? space.xxl : space.lg + space.xs,
  };
}

export function useContentOptions(): ContentOptions {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return {
    palette: { ...colors, isDark },
    fontSize: useFontSize(),
    labels: t('editor.labels', { returnObjects: true }),
    // Beside the page, on the web and in a phone's bundle alike.
    vendorUrl: 'vendor/',
  };
}

export function useEditorOptions(mode: EditorMode, readOnly: boolean): EditorOptions {
  const { plainSource, spellCheck, foldsTicked } = useSettings();
  return {
    ...useContentOptions(),
    ...useTextColumn(),
    mode,
    readOnly,
    plainSource,
    spellCheck,
    foldsTicked,
  };
}
