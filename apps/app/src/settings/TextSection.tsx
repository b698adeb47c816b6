import { LINE_WIDTHS, TYPEFACES, type SettingsValues } from '@shn/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useSettings } from '../core/hooks';
import { useTypography } from '../editor/typography';
import { inPercent } from '../i18n/numbers';
import { themedStyles } from '../theme/theme';
import { radius, size, space, type } from '../theme/tokens';
import { Choice } from '../ui/Choice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const SCALES = [0.9, 1, 1.15, 1.3, 1.5];

/** The typeface, size and line width of notes, with a sample of the first two. */
export function TextSection(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings } = useCore();
  const { typeface, textScale, lineWidth } = useSettings();
  const { attemptAlways } = useAttempt();
  const { restyle } = useTypography();
  // On an upright phone every line is as wide as the screen.
  const hasRoom = useWindowDimensions().width >= size.settings;
  const change = (values: Partial<SettingsValues>) => attemptAlways(() => settings.update(values));
  return (
    <Section title={t('settings.text.title')}>
      <LabelledChoice
        label={t('settings.text.typeface')}
        options={TYPEFACES.map((value) => ({ value, label: t(`settings.text.faces.${value}`) }))}
        value={typeface}
        onChange={(value) => change({ typeface: value })}
      />
      <LabelledChoice
        label={t('settings.text.size')}
        options={SCALES.map((scale) => ({ value: String(scale), label: inPercent(scale) }))}
        value={String(textScale)}
        onChange={(value) => change({ textScale: Number(value) })}
      />
      {hasRoom && (
        <LabelledChoice
          label={t('settings.text.width')}
          options={LINE_WIDTHS.map((value) => ({
            value,
            label: t(`settings.text.widths.${value}`),
          }))}
          value={lineWidth}
          onChange={(value) => change({ lineWidth: value })}
        />
      )}
      {/* Last, so that the choices stay under the finger as it grows. */}
      <Text style={[styles.sample, restyle(type.body)]}>{t('settings.text.sample')}</Text>
    </Section>
  );
}

function LabelledChoice<Value extends string>(props: ComponentProps<typeof Choice<Value>>) {
  return (
    <View style={useStyles().choice}>
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Choice {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: { gap: space.xs },
  sample: { padding: space.lg, borderRadius: radius.sm, backgroundColor: colors.inset },
}));
