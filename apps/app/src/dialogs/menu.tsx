import { Fragment } from 'react';
import { ScrollView, View, type GestureResponderEvent } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useShowDialog } from './dialog-host';

export interface MenuItem {
  label: string;
  icon?: IconName;
  detail?: string;
  depth?: number;
  /** Say why in `detail`. */
  disabled?: boolean;
  isChecked?: boolean;
  isDanger?: boolean;
  /** Draws a line under it. */
  endsGroup?: boolean;
  /** If this rejects, the user is told why. */
  run: () => unknown;
}

/** `from` is the press that opened the menu; on a wide screen it appears there. */
export type OpenMenu = (
  title: string,
  items: (MenuItem | false)[],
  from?: GestureResponderEvent,
) => void;

export function useMenu(): OpenMenu {
  const show = useShowDialog();
  const { attemptAlways } = useAttempt();
  return (title, items, from) => {
    // A key press has no position.
    const { pageX: x, pageY: y } = from?.nativeEvent ?? {};
    void show({ title, anchor: x && y ? { x, y } : undefined }, (_close, closeThen) => (
      <ScrollView role="menu">
        {items
          .filter((item) => item !== false)
          .map(({ run, isChecked, endsGroup, ...row }, index) => (
            <Fragment key={index}>
              <Row
                role="menuitem"
                {...row}
                trailing={isChecked && <Icon name="check" color="accent" />}
                onPress={() => closeThen(() => attemptAlways(run))}
              />
              {endsGroup && <Separator />}
            </Fragment>
          ))}
      </ScrollView>
    ));
  };
}

/** The given items as one group of a menu. */
export function menuGroup(items: (MenuItem | false)[]): MenuItem[] {
  return items
    .filter((item) => item !== false)
    .map((item, index, group) => ({ ...item, endsGroup: index === group.length - 1 }));
}

function Separator() {
  return <View role="separator" style={useStyles().separator} />;
}

const useStyles = themedStyles((colors) => ({
  separator: {
    height: 1,
    marginVertical: space.xs,
    marginHorizontal: space.md,
    backgroundColor: colors.line,
  },
}));
