import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useCore, useSettings } from '../core/hooks';
import { useOpenDay } from '../daily/use-open-day';
import { useTemplateMenu } from '../daily/use-template-menu';
import { useShowDialog } from '../dialogs/dialog-host';
import { listOf, showList, useShowNote, type Place } from '../navigation/places';
import { SCREENS } from '../navigation/screens';
import { useNoteDetails } from '../note/queries';
import { useNoteActions } from '../note/use-note-actions';
import { useNewNote } from '../note-list/use-new-note';
import { useNotebooks, useWhyClosed } from '../notebooks/queries';
import { keyboard } from '../platform/keyboard';
import { useSyncNow } from '../sync/use-sync-status';
import { useTags } from '../tags/queries';
import { useIsWide } from '../theme/theme';
import { useLayoutCommands } from '../workspace/use-layout-commands';
import { useLeaveNote } from '../workspace/use-leave-note';
import { useTabCommands } from '../workspace/use-tab-commands';
import { Palette, type Command } from './Palette';
import { ShortcutList } from './ShortcutList';

/** Gives the app its shortcuts, and the palette that offers every command by name. */
export function useCommands(): void {
  const { t } = useTranslation();
  const show = useShowDialog();
  const { attemptAlways } = useAttempt();
  const place = useGlobalSearchParams<Place>();
  const showNote = useShowNote();
  const openPalette = () =>
    show({ title: t('keys.palette') }, (_close, closeThen) => (
      <Palette
        commands={commands.slice(1)}
        openNote={(id) => showNote({ ...listOf(place), id })}
        closeThen={closeThen}
      />
    ));
  const listShortcuts = () =>
    show({ title: t('keys.title') }, () => <ShortcutList commands={commands} />);
  const commands: Command[] = [
    { label: t('keys.palette'), keys: 'Mod-k', run: openPalette },
    ...useGeneralCommands(place),
    { label: t('keys.title'), icon: 'keyboard', keys: 'Mod-/', run: listShortcuts },
    ...useWorkspaceCommands(place),
    ...useNoteCommands(place),
    ...usePlaceCommands(),
  ];

  const onKeys = useEffectEvent((keys: string) => {
    const command = commands.find((one) => one.keys === keys);
    if (command) attemptAlways(command.run);
    return !!command;
  });
  useEffect(() => keyboard.listen((keys) => onKeys(keys)), []);
}

function useGeneralCommands(place: Place): Command[] {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { editorMode } = useSettings();
  const list = place.view === 'trash' ? {} : listOf(place);
  const home = useWhyClosed(list.notebook) ? {} : list;
  const newNote = useNewNote(home);
  const openDay = useOpenDay();
  const syncNow = useSyncNow();
  const isWide = useIsWide();
  const pathname = usePathname();
  const fromTemplate = useTemplateMenu(home);
  const seek = () => {
    const params = { ...list, seek: String(Number(place.seek ?? 0) + 1) };
    if (isWide && pathname === '/note' && !place.view) router.setParams(params);
    else router.dismissTo({ pathname: '/', params });
  };
  const togglePreview = () =>
    settings.update({ editorMode: editorMode === 'preview' ? 'edit' : 'preview' });
  return [
    { label: t('list.newNote'), icon: 'newNote', keys: 'Mod-Alt-n', run: () => newNote('note') },
    { label: t('list.newTodo'), icon: 'newTodo', keys: 'Mod-Alt-o', run: () => newNote('todo') },
    { label: t('daily.openToday'), icon: 'today', keys: 'Mod-Alt-j', run: () => openDay() },
    { label: t('list.search'), icon: 'search', keys: 'Mod-Shift-f', run: seek },
    { label: t('keys.preview'), icon: 'preview', keys: 'Mod-e', run: togglePreview },
    { label: t('keys.sync'), icon: 'sync', keys: 'Mod-s', run: syncNow },
    fromTemplate,
  ];
}

function useWorkspaceCommands(place: Place): Command[] {
  const commands = [...useTabCommands(place), ...useLayoutCommands()];
  return useIsWide() ? commands : [];
}

function useNoteCommands(place: Place): Command[] {
  const leave = useLeaveNote(place);
  const note = useNoteDetails(place.id ?? '');
  const actions = useNoteActions();
  const pathname = usePathname();
  if (!note || note.id !== place.id || pathname !== '/note') return [];
  const items = actions.menuItems([note], (to) => {
    if (to === 'elsewhere') leave();
  });
  return items.filter(({ disabled }) => !disabled);
}

function usePlaceCommands(): Command[] {
  const { t } = useTranslation();
  const notebooks = useNotebooks() ?? [];
  const tags = useTags() ?? [];
  const toList = (label: string, icon: Command['icon'], to: Place): Command => ({
    label,
    icon,
    run: () => showList(to),
  });
  return [
    toList(t('places.all'), 'allNotes', {}),
    ...[...SCREENS, { name: 'settings', icon: 'settings' } as const].map(({ name, icon }) => ({
      label: t(`${name}.title`),
      icon,
      run: () => router.navigate(`/${name}`),
    })),
    toList(t('places.trash'), 'trash', { view: 'trash' }),
    ...notebooks.map(({ id, path }) => toList(path.join(' / '), 'notebook', { notebook: id })),
    ...tags.map(({ id, title }) => toList(title, 'tag', { tag: id })),
  ];
}
