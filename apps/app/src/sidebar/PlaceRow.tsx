import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inFigures } from '../i18n/numbers';
import { useDrawer } from '../navigation/drawer';
import { showList, type Place } from '../navigation/places';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props extends Omit<ComponentProps<typeof Row>, 'label'> {
  to: Place;
  title: string;
  count?: number;
}

export function PlaceRow({ to, title, count = 0, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const setDrawer = useDrawer();
  return (
    <Row
      {...row}
      label={title}
      aria-label={t('notebooks.withCount', { title, count })}
      trailing={
        count > 0 && (
          <Text variant="small" color={row.isActive ? 'accent' : 'muted'}>
            {` ${inFigures(count)}`}
          </Text>
        )
      }
      onPress={() => {
        showList(to);
        setDrawer(false);
      }}
    />
  );
}
