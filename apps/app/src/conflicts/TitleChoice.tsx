import type { Conflict, Resolution } from '@shn/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  conflict: Conflict;
  chosen: Resolution;
  onChoose: (side: Resolution) => void;
}

/** Which of two titles a merged note takes. */
export function TitleChoice({ conflict, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('conflict.whichTitle')} style={styles.choice}>
      <Text variant="label" color="muted" style={styles.question}>
        {t('conflict.whichTitle')}
      </Text>
      {(['note', 'copy'] as const).map((side) => {
        const { title } = conflict[side];
        const isChosen = title === conflict[chosen].title;
        return (
          <Row
            key={side}
            role="radio"
            aria-checked={isChosen}
            isActive={isChosen}
            icon={isChosen ? 'check' : 'blank'}
            label={title || t('note.untitled')}
            onPress={() => onChoose(side)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: space.lg },
  question: { paddingVertical: space.sm },
});
