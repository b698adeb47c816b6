import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme/theme';
import { FLOATING_SHADOW, radius, size, space } from '../theme/tokens';
import { RisingWithKeyboard } from './keyboard';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const VISIBLE_MS = 7000;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Shows a short message that goes by itself, in place of the one before. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // It stays clear of the editor's toolbar, and of a phone's floating button.
  const bottom = insets.bottom + space.xl + size.bar + space.sm;
  return (
    <ToastContext value={setToast}>
      {children}
      <RisingWithKeyboard
        aria-live="polite"
        pointerEvents="box-none"
        style={[styles.layer, { bottom }]}
      >
        {toast && (
          <View style={styles.toast}>
            <Text variant="small" color="page" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                isFilled
                style={styles.action}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <Text variant="label" color="accentWash">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </RisingWithKeyboard>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.sm,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: {
    flexShrink: 1,
    maxWidth: size.form,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
}));
