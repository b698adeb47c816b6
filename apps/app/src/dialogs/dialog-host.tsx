import { createContext, Fragment, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Sheet, type SheetFrame } from './Sheet';

/** Shows content in a sheet until it calls `close`. Resolves to undefined if it is dismissed. */
export type ShowDialog = <Result>(
  frame: SheetFrame,
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface OpenDialog {
  id: number;
  frame: SheetFrame;
  content: ReactNode;
  dismiss: () => void;
}

const DialogContext = createContext<ShowDialog>(() => Promise.resolve(undefined));

export function useShowDialog(): ShowDialog {
  return use(DialogContext);
}

/** All dialogs take turns in one modal: iOS cannot present one while another is leaving. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<OpenDialog | null>(null);
  const lastId = useRef(0);

  const show = useCallback<ShowDialog>(
    (frame, render) =>
      new Promise((resolve) => {
        const id = ++lastId.current;
        const close: Parameters<typeof render>[0] = (result) => {
          setOpen((current) => (current?.id === id ? null : current));
          resolve(result);
        };
        setOpen({ id, frame, content: render(close), dismiss: () => close() });
      }),
    [],
  );

  return (
    <DialogContext value={show}>
      {children}
      {open && (
        <Sheet {...open.frame} onClose={open.dismiss}>
          <Fragment key={open.id}>{open.content}</Fragment>
        </Sheet>
      )}
    </DialogContext>
  );
}
