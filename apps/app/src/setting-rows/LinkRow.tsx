import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { SettingRow } from './SettingRow';

/** Leads from Settings to a screen of its own. */
export function LinkRow({
  to,
  ...row
}: ComponentProps<typeof SettingRow> & { to: string }): ReactNode {
  return <SettingRow {...row} trailing={<Icon name="next" />} onPress={() => router.push(to)} />;
}
