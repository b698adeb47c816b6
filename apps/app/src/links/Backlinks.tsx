import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLive } from '../core/hooks';
import { followToNote, showAboutNote, type Place } from '../navigation/places';
import { themedStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/** Under a note: the notes that link to it. One line until it is opened, and nothing if none do. */
export function Backlinks({ id, place }: { id: string; place: Place }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const found = useLive(
    {
      key: ['backlinks', id, isOpen],
      topics: ['note'],
      read: async ({ links }) => ({
        count: await links.countTo(id),
        notes: isOpen ? await links.to(id) : [],
      }),
    },
    { keepPrevious: true },
  );
  if (!found?.count) return null;

  return (
    <View style={styles.backlinks}>
      <View style={styles.heading}>
        <Chip
          icon={isOpen ? 'expanded' : 'collapsed'}
          label={t('graph.backlinks', { count: found.count })}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
        <IconButton
          icon="graph"
          label={t('graph.local')}
          onPress={() => showAboutNote('/graph', place, id)}
        />
      </View>
      <ScrollView>
        {found.notes.map((source) => (
          <Row
            key={source.id}
            label={source.title || t('note.untitled')}
            detail={source.context}
            onPress={() => followToNote(place, source.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backlinks: {
    maxHeight: '40%',
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
}));
