import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useSettings } from '../core/hooks';
import type { settings as wording } from '../i18n/en/settings';
import { useTheme } from '../theme/theme';
import { Offstage } from '../ui/Offstage';
import { SettingRow } from './SettingRow';

interface Props {
  name: keyof typeof wording.switches;
  mayChange?: (isTurningOn: boolean) => Promise<boolean>;
}

export function SettingSwitch({ name, mayChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { attempt } = useAttempt();
  const { colors } = useTheme();
  const isOn = useSettings()[name];
  const toggle = async () => {
    if (!mayChange || (await mayChange(!isOn))) await settings.update({ [name]: !isOn });
  };
  // The web names the knob's colour differently for each state.
  const knob = { thumbColor: isOn ? colors.accent : colors.muted, activeThumbColor: colors.accent };
  return (
    <SettingRow
      role="switch"
      aria-checked={isOn}
      label={t(`settings.switches.${name}.label`)}
      detail={t(`settings.switches.${name}.detail`)}
      onPress={() => attempt(toggle)}
      trailing={
        <Offstage isHidden style={styles.knob}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.accentWash, false: colors.line }}
            {...knob}
          />
        </Offstage>
      }
    />
  );
}

const styles = StyleSheet.create({
  knob: { pointerEvents: 'none' },
});
