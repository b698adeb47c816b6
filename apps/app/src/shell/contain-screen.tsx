import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrawer } from '../navigation/drawer';
import { goBack } from '../navigation/places';
import { useIsWide } from '../theme/theme';
import { Contained } from '../ui/Contained';
import { Pane } from '../ui/Pane';

interface Props {
  route: { name: string; params?: object };
  children: ReactElement;
}

export const inPane = (message: ReactNode): ReactNode => <Pane>{message}</Pane>;

/** A stack's `screenLayout`: a failure stays within its screen. The panes each contain their own. */
export function containScreen(screen: Props): ReactElement {
  return screen.route.name === '(notes)' ? screen.children : <ContainedScreen {...screen} />;
}

function ContainedScreen({ route, children }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const setDrawer = useDrawer();
  const exit =
    route.name === 'index' && !isWide
      ? { label: t('places.sidebar'), onPress: () => setDrawer(true) }
      : { label: t('common.back'), onPress: () => goBack() };
  return (
    <Contained subject={JSON.stringify(route.params)} exit={exit} frame={inPane}>
      {children}
    </Contained>
  );
}
