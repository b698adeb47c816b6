import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDrawer } from '../navigation/drawer';
import { showBoard } from '../navigation/places';
import { useNotebookActions } from '../notebooks/use-notebook-actions';
import { size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { ListHeading } from '../ui/ListHeading';
import { Text } from '../ui/Text';
import { FoldButton } from './FoldButton';
import type { Line } from './lines';

interface Props {
  line: Extract<Line, { kind: 'heading' | 'notebooks heading' | 'group' }>;
  onFold: () => void;
}

const SMALL = { iconSize: size.rowIcon, style: { minHeight: size.row } };

export function SectionHeading({ line, onFold }: Props): ReactNode {
  const { t } = useTranslation();
  const isOfNotebooks = line.kind === 'notebooks heading';
  const title =
    line.kind === 'group' ? line.group : t(isOfNotebooks ? 'notebooks.heading' : line.of);
  return (
    <>
      <ListHeading title={title}>
        {isOfNotebooks && <NewNotebookButton />}
        {line.kind === 'group' && <BoardButton group={line.group} />}
        <FoldButton title={title} fold={line.fold} onPress={onFold} />
      </ListHeading>
      {isOfNotebooks && line.isEmpty && (
        <Text variant="small" color="muted" style={styles.hint}>
          {t('notebooks.none')}
        </Text>
      )}
    </>
  );
}

function NewNotebookButton() {
  const { t } = useTranslation();
  const actions = useNotebookActions();
  return (
    <IconButton icon="add" label={t('notebooks.new')} onPress={() => actions.create()} {...SMALL} />
  );
}

function BoardButton({ group }: { group: string }) {
  const { t } = useTranslation();
  const setDrawer = useDrawer();
  const openBoard = () => {
    setDrawer(false);
    showBoard({ group });
  };
  return (
    <IconButton
      icon="board"
      label={t('boards.ofGroup', { group })}
      onPress={openBoard}
      {...SMALL}
    />
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.md } });
