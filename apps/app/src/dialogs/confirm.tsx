import { Text } from '../ui/Text';
import { useShowDialog } from './dialog-host';
import { DialogForm } from './DialogForm';

interface Question {
  title: string;
  message: string;
  /** The button that goes ahead. */
  action: string;
  /** Nothing is lost by going ahead. */
  isHarmless?: boolean;
}

/** Asks before something that cannot be undone. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const show = useShowDialog();
  return async ({ title, message, action, isHarmless }) =>
    (await show<boolean>({ title }, (close) => (
      <DialogForm
        submit={{
          kind: isHarmless ? 'primary' : 'danger',
          label: action,
          onPress: () => close(true),
        }}
        onCancel={() => close()}
      >
        <Text color="muted">{message}</Text>
      </DialogForm>
    ))) === true;
}
