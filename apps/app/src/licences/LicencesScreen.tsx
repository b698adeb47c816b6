import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLive } from '../core/hooks';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { Screen } from '../navigation/Screen';
import { space } from '../theme/tokens';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

async function loadLicences() {
  const { default: notices } = await import('./notices.json');
  return notices
    .flatMap(({ packages, text }) => packages.map((name) => ({ name, text })))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const show = useShowDialog();
  const licences = useLive({ key: ['licences'], topics: [], read: loadLicences });
  const showText = (title: string, text: string) =>
    void show({ title }, (close) => (
      <DialogForm submit={{ label: t('common.done'), onPress: () => close() }}>
        <Text variant="small" selectable>
          {text}
        </Text>
      </DialogForm>
    ));
  return (
    <Screen title={t('licences.title')} isNested>
      <FlashList
        data={licences}
        ListHeaderComponent={
          <Text color="muted" style={styles.intro}>
            {t('licences.intro')}
          </Text>
        }
        renderItem={({ item: { name, text } }) => (
          <Row label={name} onPress={() => showText(name, text)} />
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.sm },
  intro: { padding: space.md },
});
