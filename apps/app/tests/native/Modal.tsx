import {
  createContext,
  createElement,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { Platform, type ModalProps } from 'react-native';
import { dismissModal, presentModal, type ViewController } from './view-controllers';

const ParentContext = createContext<ViewController | null>(null);

/**
 * As React Native's. On iOS it stays until it has been dismissed and then says so, and it never
 * appears if another is in its way. On Android it goes at once, without a word.
 */
export default function Modal({ visible = true, children, ...props }: ModalProps): ReactNode {
  const parent = use(ParentContext);
  const [controller, setController] = useState<ViewController | null>(null);
  const onShow = useEffectEvent(() => props.onShow?.({} as never));
  const onDismiss = useEffectEvent(() => {
    setController(null);
    if (!visible) props.onDismiss?.();
  });
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    if (!visible) return;
    if (!isIos) return onShow();
    const presented = presentModal(parent);
    if (!presented) return;
    setController(presented);
    onShow();
    return () => dismissModal(presented, () => onDismiss());
  }, [visible, isIos, parent]);

  if (isIos ? !controller : !visible) return null;
  return createElement(
    'Modal',
    props,
    <ParentContext value={controller}>{children}</ParentContext>,
  );
}
