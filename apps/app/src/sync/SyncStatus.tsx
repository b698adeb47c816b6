import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { withTooltip } from '../ui/tooltip';
import { Touchable } from '../ui/Touchable';
import { useSyncStatus } from './use-sync-status';

/** At the foot of the sidebar. Pressing it does whatever would help. */
export function SyncStatusButton(): ReactNode {
  const { icon, text, isError, action } = useSyncStatus();
  const color = isError ? 'danger' : 'muted';
  return (
    <Touchable
      ref={withTooltip(action.label)}
      accessibilityHint={action.label}
      onPress={action.onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      <Text variant="small" color={color} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

/** Above a phone's list, and only when there is something to say. */
export function SyncBanner(): ReactNode {
  const { icon, text, isNotable, isError, action } = useSyncStatus();
  if (!isNotable) return null;
  return <Banner icon={icon} message={text} isError={isError} actions={isError ? [action] : []} />;
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  text: { flex: 1 },
});
