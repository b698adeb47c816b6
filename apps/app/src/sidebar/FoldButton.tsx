import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { size } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import type { Fold } from './lines';

interface Props {
  title: string;
  fold: Fold;
  isActive?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function FoldButton({ title, fold, isActive, onPress, style }: Props): ReactNode {
  const { t } = useTranslation();
  if (!fold) return null;
  return (
    <IconButton
      icon={fold}
      iconSize={size.rowIcon}
      label={t(fold === 'collapsed' ? 'notebooks.expand' : 'notebooks.collapse', { title })}
      color={isActive ? 'accent' : 'muted'}
      onPress={onPress}
      style={[{ minHeight: size.row }, style]}
    />
  );
}
