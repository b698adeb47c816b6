import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Contained } from '../ui/Contained';
import { useIsMotionReduced } from '../ui/use-reduced-motion';
import { Sheet, type SheetFrame } from './Sheet';

type Action = () => void;

/**
 * Shows content in a sheet until it calls `close`, or `closeThen` with what should follow. Resolves
 * once the sheet has gone, to undefined if it was dismissed or another dialog took its place.
 */
export type ShowDialog = <Result>(
  frame: SheetFrame,
  render: (close: (result?: Result) => void, closeThen: (action: Action) => void) => ReactNode,
) => Promise<Result | undefined>;

interface OpenDialog {
  id: number;
  frame: SheetFrame;
  content: ReactNode;
  dismiss: Action;
  isLeaving: boolean;
}

/** A browser opens a file picker or goes full screen only during a press, so nothing may wait. */
const ANSWERS_AT_ONCE = Platform.OS === 'web';

const DialogContext = createContext<ShowDialog>(() => Promise.resolve(undefined));

export function useShowDialog(): ShowDialog {
  return use(DialogContext);
}

/**
 * All dialogs take turns in one sheet, and what follows one waits until that has gone. On iOS a
 * picker or a Modal that is presented any sooner is refused, or is dismissed along with the sheet.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [open, setOpen] = useState<OpenDialog | null>(null);
  const [sheetsGone, setSheetsGone] = useState(0);
  const lastId = useRef(0);
  const answerLast = useRef<(result: undefined) => void>(null);
  /** Null unless a sheet is leaving. */
  const waiting = useRef<Action[] | null>(null);

  const show = useCallback<ShowDialog>((frame, render) => {
    const whenGone = (action: Action) =>
      waiting.current ? waiting.current.push(action) : action();
    return new Promise((resolve) =>
      whenGone(() => {
        answerLast.current?.(undefined);
        answerLast.current = resolve;
        const id = ++lastId.current;
        let isClosed = false;
        const end = (isAtOnce: boolean, action?: Action) => {
          if (isClosed) return;
          isClosed = true;
          // Otherwise a later dialog has taken its place in the sheet.
          if (id === lastId.current) {
            waiting.current = isAtOnce ? null : [];
            setOpen((dialog) => (dialog && !isAtOnce ? { ...dialog, isLeaving: true } : null));
          }
          whenGone(() => {
            action?.();
            resolve(undefined);
          });
        };
        const closeThen = (action: Action) => end(ANSWERS_AT_ONCE, action);
        const content = render((result) => closeThen(() => resolve(result)), closeThen);
        setOpen({ id, frame, content, dismiss: () => end(false), isLeaving: false });
      }),
    );
  }, []);

  const onGone = () => {
    const actions = waiting.current ?? [];
    waiting.current = null;
    setOpen(null);
    setSheetsGone(sheetsGone + 1);
    for (const action of actions) action();
  };

  return (
    <DialogContext value={show}>
      {children}
      {open && (
        <Sheet
          key={sheetsGone}
          {...open.frame}
          {...{ isMotionReduced, onGone }}
          isLeaving={open.isLeaving}
          onClose={open.dismiss}
        >
          <Contained key={open.id}>{open.content}</Contained>
        </Sheet>
      )}
    </DialogContext>
  );
}
