import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useIsWide } from '../theme/theme';
import { FLOATING_SHADOW, radius, size, space } from '../theme/tokens';
import { ClearOfKeyboard } from '../ui/keyboard';
import { Moving } from '../ui/motion/motion';
import { Pan, PanRoot } from '../ui/motion/Pan';
import type { Point } from '../ui/motion/types';
import { Text } from '../ui/Text';
import { useBackButton } from '../ui/use-back-button';
import { useSlide } from './use-slide';

export interface SheetFrame {
  title: string;
  /** On a wide screen, makes it a popover that opens from here. */
  anchor?: Point;
}

interface Props extends SheetFrame {
  isMotionReduced: boolean;
  isLeaving: boolean;
  /** The user wants it closed. */
  onClose: () => void;
  /** It has left, and the system is free to present something else. */
  onGone: () => void;
  children: ReactNode;
}

function fadedBy(sunk: number) {
  'worklet';
  return { opacity: 1 - sunk };
}

/** Rises from the bottom of a phone; on a wide screen, a centred dialog or a popover. */
export function Sheet(props: Props): ReactNode {
  const { title, anchor, isMotionReduced, isLeaving, onClose, onGone, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Once it is on its way out, a second Back is for what lies beneath.
  useBackButton(!isLeaving, onClose);
  const [isPresented, setPresented] = useState(true);
  const slide = useSlide({
    isAnimated: !isWide && !isMotionReduced,
    isLeaving,
    onDraggedAway: onClose,
    // Only iOS takes time to dismiss a Modal, and only it calls `onDismiss`, if still mounted.
    onOutOfSight: Platform.OS === 'ios' ? () => setPresented(false) : onGone,
  });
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
      visible={isPresented}
      onShow={slide.enter}
      onDismiss={onGone}
      onRequestClose={onClose}
      aria-label={title}
    >
      <PanRoot style={styles.fill} testID={isLeaving ? 'leaving sheet' : undefined}>
        {!popover && <Moving value={slide.sunk} styleAt={fadedBy} style={styles.scrim} />}
        <ClearOfKeyboard style={[styles.layer, isWide && styles.centred]}>
          <Moving
            testID="sheet"
            value={slide.sunk}
            styleAt={slide.styleAt}
            onLayout={slide.onLayout}
            onAccessibilityEscape={onClose}
            pointerEvents={isLeaving ? 'none' : 'auto'}
            style={[styles.sheet, popover ? [styles.popover, placement] : shape]}
          >
            {/* Only the head drags it, so that scrolling a form never throws away what was typed. */}
            {!popover && (
              <Pan testID="sheet head" kind="free" isDisabled={isWide || isLeaving} {...slide.pan}>
                {!isWide && <View style={styles.grabber} />}
                <Text
                  variant="heading"
                  role="heading"
                  numberOfLines={2}
                  selectable={false}
                  style={styles.title}
                >
                  {title}
                </Text>
              </Pan>
            )}
            {children}
          </Moving>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </ClearOfKeyboard>
      </PanRoot>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  layer: { flex: 1, justifyContent: 'flex-end' },
  // From the top, so that its fields stay put when a list below them grows or shrinks.
  centred: { justifyContent: 'flex-start', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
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
  grabber: {
    alignSelf: 'center',
    width: space.xxl + space.xs,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
    opacity: 0.5,
  },
  // In a browser, padding would show the top of the line that is cut off.
  title: { margin: space.md },
}));
