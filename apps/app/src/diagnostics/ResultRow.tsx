import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, useTheme } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { CheckName } from './checks';
import { TIME_LIMIT_SECONDS, type Result } from './run-check';

/** Only a failure has a colour: the accent is too near that of danger. */
const LOOKS = {
  waiting: { name: 'unselected', color: 'line' },
  passed: { name: 'check', color: 'text' },
  failed: { name: 'alert', color: 'danger' },
  timedOut: { name: 'alert', color: 'danger' },
  blocked: { name: 'reminderOff', color: 'muted' },
} as const;

export function ResultRow({ name, result }: { name: CheckName; result?: Result }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const state = result?.state ?? 'waiting';
  const hasFailed = state === 'failed' || state === 'timedOut';
  const label = t(`check.names.${name}`);
  const status = state === 'waiting' ? '' : t(`check.states.${hasFailed ? 'failed' : state}`);
  const cause =
    (result?.state === 'failed' && result.cause) ||
    (state === 'timedOut' &&
      t(name === 'notification' ? 'check.notShown' : 'check.timedOut', {
        seconds: TIME_LIMIT_SECONDS,
      }));
  return (
    <View
      accessible
      aria-label={[label, status, cause].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.icon}>
          {state === 'running' ? (
            <ActivityIndicator color={colors.muted} aria-hidden />
          ) : (
            <Icon {...LOOKS[state]} />
          )}
        </View>
        <Text style={styles.label}>{label}</Text>
        <Text variant="small" color={hasFailed ? 'danger' : 'muted'}>
          {status}
        </Text>
      </View>
      {cause && (
        <Text variant="small" color="muted" style={styles.cause}>
          {cause}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.xs, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  icon: { width: size.icon },
  label: { flex: 1 },
  cause: { marginStart: size.icon + space.md },
}));
