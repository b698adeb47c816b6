import type { ReactNode } from 'react';
import { useIsWide } from '../theme/theme';
import { Bar } from '../ui/Bar';
import { Pane } from '../ui/Pane';
import { BackButton } from './BackButton';

interface Props {
  title: string;
  actions?: ReactNode;
  /** It was reached from another screen, so even a wide window shows the way back. */
  isNested?: boolean;
  children: ReactNode;
}

/** A screen that takes the place of the note list and the note. */
export function Screen({ title, actions, isNested, children }: Props): ReactNode {
  const isWide = useIsWide();
  return (
    <Pane>
      <Bar title={title} leading={(!isWide || isNested) && <BackButton />}>
        {actions}
      </Bar>
      {children}
    </Pane>
  );
}
