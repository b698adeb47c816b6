import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

/** Says that someone else has changed a note since the user last looked at it. */
export function UnseenMark(): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="img" aria-label={t('sharing.unseen')} style={useStyles().dot} />;
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
