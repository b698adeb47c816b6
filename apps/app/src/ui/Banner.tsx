import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  message: string;
  isError?: boolean;
  /** From 0 to 1. */
  progress?: number;
  actions?: ButtonProps[];
}

/** Something about the current state that stays in view for as long as it is true. */
export function Banner({
  icon = 'alert',
  message,
  isError,
  progress,
  actions = [],
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.banner, isError && styles.error]}>
      <View style={styles.message}>
        <Icon name={icon} color={isError ? 'danger' : 'muted'} />
        <View style={styles.text}>
          <Text variant="small">{message}</Text>
          {progress !== undefined && <ProgressBar label={message} done={progress} />}
        </View>
      </View>
      <View style={[styles.actions, actions.some(({ kind }) => kind) && styles.framed]}>
        {actions.map((action) => (
          <Button key={action.label} kind="quiet" {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  error: { backgroundColor: colors.dangerWash },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: size.form / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  text: { flex: 1, gap: space.sm },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  // A button with a ground of its own must not touch the edge.
  framed: { padding: space.sm, paddingTop: 0 },
}));
