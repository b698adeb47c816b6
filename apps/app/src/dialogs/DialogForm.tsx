import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { FormScrollView } from '../ui/keyboard';

interface Props {
  submit: ButtonProps;
  onCancel?: () => void;
  children: ReactNode;
}

/** A dialog's content, above its buttons. */
export function DialogForm({ submit, onCancel, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      <View style={styles.buttons}>
        {onCancel && <Button label={t('common.cancel')} onPress={onCancel} />}
        <Button kind="primary" {...submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    paddingTop: space.xl,
  },
});
