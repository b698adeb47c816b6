import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useMenu } from '../dialogs/menu';
import type { Place } from '../navigation/places';
import { useNoteDetails } from '../note/queries';
import { themedStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { middlePress, secondaryPress } from '../ui/secondary-press';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { noteOf, type Side } from '../workspace/tabs';
import { useTabActions } from '../workspace/use-tab-actions';

interface Props {
  side: Side;
  isActive: boolean;
  place: Place;
}

export function TabStrip({ side, isActive, place }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const ids = side.tabs.flatMap((tab) => noteOf(tab) ?? []);
  return (
    <View role="navigation" aria-label={t('workspace.tabs')} style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {ids.map((id, index) => (
          <Tab key={id} isShown={index === side.shown} {...{ id, ids, isActive, place }} />
        ))}
      </ScrollView>
    </View>
  );
}

type TabProps = Omit<Props, 'side'> & { id: string; ids: string[]; isShown: boolean };

function Tab({ id, ids, isShown, isActive, place }: TabProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const menu = useMenu();
  const tabs = useTabActions(place);
  const name = useNoteDetails(id)?.name || t('note.untitled');
  const items = ids.length > 1 && [
    {
      label: t('workspace.beside'),
      run() {
        tabs.activate(id);
        tabs.openBeside(id);
      },
    },
    {
      label: t('workspace.closeOthers'),
      run: () => ids.filter((other) => other !== id).forEach((other) => tabs.close(other)),
    },
  ];
  const closing = { label: t('workspace.closeTab'), run: () => tabs.close(id) };

  return (
    <View style={[styles.tab, isShown && styles.shown, isShown && isActive && styles.active]}>
      <Touchable
        aria-current={isShown}
        onPress={() => tabs.switchTo(id)}
        {...middlePress(closing.run)}
        {...secondaryPress((event) => menu(name, [...(items || []), closing], event))}
        style={styles.name}
      >
        <Text variant="small" color={isShown ? 'text' : 'muted'} numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      <IconButton icon="close" label={t('workspace.close', { name })} onPress={closing.run} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.inset },
  tabs: { flex: 1 },
  tab: {
    flexDirection: 'row',
    flexBasis: size.tab,
    flexShrink: 1,
    minWidth: size.tab / 2,
    borderTopWidth: 2,
    borderTopColor: 'transparent',
    borderEndWidth: 1,
    borderEndColor: colors.line,
  },
  shown: { backgroundColor: colors.page },
  active: { borderTopColor: colors.accent },
  name: { flex: 1, justifyContent: 'center', paddingStart: space.md, borderRadius: 0 },
}));
