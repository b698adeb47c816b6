import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inFigures } from '../i18n/numbers';
import { useDrawer } from '../navigation/drawer';
import { showList, type Place } from '../navigation/places';
import { size } from '../theme/tokens';
import { arrowKeys } from '../ui/arrow-keys';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props extends Omit<ComponentProps<typeof Row>, 'label'> {
  to: Place;
  title: string;
  count?: number;
  isShared?: boolean;
}

export function PlaceRow({ to, title, count = 0, isShared, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const setDrawer = useDrawer();
  const name = t('notebooks.withCount', { title, count });
  const color = row.isActive ? 'accent' : 'muted';
  return (
    <Row
      {...row}
      {...arrowKeys.stop()}
      label={title}
      aria-label={isShared ? `${name}, ${t('sharing.mark')}` : name}
      trailing={
        <>
          {isShared && <Icon name="people" size={size.smallIcon} color={color} />}
          {count > 0 && (
            <Text variant="small" color={color}>
              {` ${inFigures(count)}`}
            </Text>
          )}
        </>
      }
      onPress={() => {
        showList(to);
        setDrawer(false);
      }}
    />
  );
}
