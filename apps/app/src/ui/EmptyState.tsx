import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  advice: string;
  action?: ButtonProps;
  /** A lesser way forward. */
  alternative?: ButtonProps;
  /** More buttons, below those. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  advice,
  action,
  alternative,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={space.xl} />
      </View>
      <Text variant="strong" style={styles.text}>
        {title}
      </Text>
      <Text variant="small" color="muted" style={styles.text}>
        {advice}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
          {alternative && <Button kind="quiet" {...alternative} />}
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xxl,
    paddingBottom: 2 * size.bar,
  },
  badge: {
    padding: space.lg,
    marginBottom: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  text: { textAlign: 'center', maxWidth: size.list },
  action: { gap: space.xs, marginTop: space.lg },
}));
