import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useIsWide } from '../theme/theme';
import { FLOATING_SHADOW, radius, size, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { useBackButton } from '../ui/use-back-button';

export interface Point {
  x: number;
  y: number;
}

export interface SheetFrame {
  title: string;
  /** On a wide screen, makes it a popover that opens from here. */
  anchor?: Point;
}

interface Props extends SheetFrame {
  onClose: () => void;
  children: ReactNode;
}

/** Rises from the bottom of a phone; on a wide screen, a centred dialog or a popover. */
export function Sheet({ title, anchor, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackButton(true, onClose);
  const popover = isWide && anchor;
  // A popover opens towards the middle of the window, where there is most room.
  const placement = popover && {
    ...(anchor.x < window.width / 2 ? { left: anchor.x } : { right: window.width - anchor.x }),
    ...(anchor.y < window.height / 2 ? { top: anchor.y } : { bottom: window.height - anchor.y }),
    maxHeight: Math.max(anchor.y, window.height - anchor.y) - space.lg,
  };
  const shape = isWide
    ? styles.dialog
    : [
        styles.bottom,
        {
          paddingBottom: insets.bottom + space.sm,
          // Enough of the screen stays in view to tap, which closes the sheet.
          marginTop: insets.top + size.bar,
          marginLeft: insets.left,
          marginRight: insets.right,
        },
      ];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, isWide && styles.centred, !popover && styles.scrim]}
      >
        <View style={[styles.sheet, popover ? [styles.popover, placement] : shape]}>
          {!popover && (
            <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          )}
          {children}
        </View>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { flex: 1, justifyContent: 'flex-end' },
  // From the top, so that its fields stay put when a list below them grows or shrinks.
  centred: { justifyContent: 'flex-start', alignItems: 'center' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    padding: space.sm,
    backgroundColor: colors.page,
    borderColor: colors.line,
    boxShadow: FLOATING_SHADOW,
  },
  bottom: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  dialog: {
    top: '10%',
    maxHeight: '80%',
    width: size.form + 2 * space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  popover: {
    position: 'absolute',
    width: size.sidebar,
    padding: space.xs,
    borderRadius: radius.sm + space.xs,
    borderWidth: 1,
  },
  title: { padding: space.md },
}));
