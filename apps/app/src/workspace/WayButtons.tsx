import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu } from '../dialogs/menu';
import type { Place } from '../navigation/places';
import { IconButton } from '../ui/IconButton';
import { useLayout } from './hooks';
import { noteOf, shownOn, stepIn } from './tabs';
import { useLayoutCommands } from './use-layout-commands';
import { useTabActions } from './use-tab-actions';

/** At the start of a note's bar in a wide window: the panes' menu, Back and Forward. */
export function WayButtons({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const menu = useMenu();
  const layoutCommands = useLayoutCommands();
  const actions = useTabActions(place);
  const tabs = useLayout((layout) => layout.tabs);
  const side = tabs.sides.findIndex((it) => noteOf(shownOn(it)) === place.id);
  const tab = shownOn(tabs.sides[side]);

  const stepButton = (step: -1 | 1) => (
    <IconButton
      icon={step < 0 ? 'previous' : 'next'}
      label={t(step < 0 ? 'workspace.back' : 'workspace.forward')}
      disabled={!tab || stepIn(tabs, tab, step) === undefined}
      onPress={() => actions.walk(step)}
    />
  );
  return (
    <>
      {side === 0 && (
        <IconButton
          icon="panes"
          label={t('workspace.panes')}
          onPress={(event) => menu(t('workspace.panes'), layoutCommands, event)}
        />
      )}
      {stepButton(-1)}
      {stepButton(1)}
    </>
  );
}
