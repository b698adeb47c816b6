import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent } from 'react-native';
import { useCore, useLive } from '../core/hooks';
import { useMenu } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { showBoard } from '../navigation/places';
import { Screen } from '../navigation/Screen';
import { size } from '../theme/tokens';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Rows } from '../ui/Rows';

export function BoardsScreen(): ReactNode {
  const { t } = useTranslation();
  const core = useCore();
  const menu = useMenu();
  const prompt = usePrompt();
  const boards = useLive({
    key: ['boards'],
    topics: ['note', 'tag'],
    read: () => core.boards.list(),
  });

  const askName = (submit: (name: string) => Promise<void>) =>
    void prompt({
      title: t('boards.new'),
      fields: oneLine(t),
      action: t('common.create'),
      submit: ({ text }) => submit(text),
    });
  const createInNote = async (title: string) => {
    const columns = [t('boards.toDo'), t('boards.doing'), t('boards.done')];
    showBoard({ id: await core.boards.create(title, columns) });
  };
  // The group exists from its first column on.
  const createFromTags = async (name: string) =>
    showBoard({ group: await core.tags.groupNamed(name) });
  const create = (event?: GestureResponderEvent) =>
    menu(
      t('boards.new'),
      [
        { label: t('boards.kinds.note'), icon: 'board', run: () => askName(createInNote) },
        { label: t('boards.kinds.tags'), icon: 'tag', run: () => askName(createFromTags) },
      ],
      event,
    );

  return (
    <Screen
      title={t('boards.title')}
      actions={<IconButton icon="add" color="accent" label={t('boards.new')} onPress={create} />}
    >
      {boards?.length === 0 ? (
        <EmptyState
          icon="board"
          title={t('boards.none')}
          advice={t('boards.advice')}
          action={{ label: t('boards.first'), onPress: () => create() }}
        />
      ) : (
        <Column width={size.settings}>
          <Rows>
            {boards?.map((board) => (
              <Row
                key={JSON.stringify(board)}
                icon={board.kind === 'note' ? 'board' : 'tag'}
                label={board.title || t('note.untitled')}
                detail={t(`boards.kinds.${board.kind}`)}
                onPress={() =>
                  showBoard(board.kind === 'note' ? { id: board.id } : { group: board.group })
                }
              />
            ))}
          </Rows>
        </Column>
      )}
    </Screen>
  );
}
