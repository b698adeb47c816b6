import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listOf, type Place } from '../navigation/places';
import { NoteLoader } from '../note/NoteLoader';
import { size } from '../theme/tokens';
import { Contained } from '../ui/Contained';
import { Pane } from '../ui/Pane';
import { Divider } from '../workspace/Divider';
import { useIsTextOnly, useLayout, useWorkspace } from '../workspace/hooks';
import { hasSeveral, noteOf, shownOn, type Side } from '../workspace/tabs';
import { useTabActions } from '../workspace/use-tab-actions';
import { TabStrip } from './TabStrip';

/**
 * A wide window's notes: one, or two beside each other, each under its tabs. They are outside the
 * router's stack, so that moving about on one side leaves the other's editor alone.
 */
export function OpenNotes({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const tabs = useLayout((layout) => layout.tabs);
  const firstShare = useLayout((layout) => layout.firstShare);
  const isTextOnly = useIsTextOnly();
  const [width, setWidth] = useState(0);
  const isSplit = tabs.sides.length > 1 && !isTextOnly;
  const narrowest = Math.min(size.narrowestNote, width / 2);

  return (
    <View style={styles.sides} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {tabs.sides.map((side, index) => {
        const isActive = index === tabs.active;
        if (!isActive && !isSplit) return null;
        const share = !isSplit ? 1 : index === 0 ? firstShare : 1 - firstShare;
        return (
          <Fragment key={index}>
            {isSplit && index > 0 && (
              <Divider
                label={t('workspace.noteWidth')}
                width={width * firstShare}
                min={narrowest}
                max={width - narrowest}
                onResize={(first) => workspace.update({ firstShare: first / width })}
              />
            )}
            <View style={{ flex: share }}>
              <Pane>
                {hasSeveral(tabs) && !isTextOnly && <TabStrip {...{ side, isActive, place }} />}
                <ShownNote {...{ side, isActive, place }} />
              </Pane>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

function ShownNote({ side, isActive, place }: { side: Side; isActive: boolean; place: Place }) {
  const tabs = useTabActions(place);
  const id = noteOf(shownOn(side)) ?? '';
  const isOneOfSeveral = useLayout((layout) => hasSeveral(layout.tabs));
  const isAddressed = isActive && (place.id ?? id) === id;
  // Whatever is done in a note is done from its address.
  const activate = () => {
    if (isOneOfSeveral && place.id !== id) tabs.activate(id);
  };
  return (
    <View style={styles.note} onPointerDown={activate} onFocus={activate}>
      <Contained key={id}>
        <NoteLoader id={id} place={{ ...(isAddressed ? place : listOf(place)), id }} />
      </Contained>
    </View>
  );
}

const styles = StyleSheet.create({ sides: { flex: 1, flexDirection: 'row' }, note: { flex: 1 } });
