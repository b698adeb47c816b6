import type { ReactNode } from 'react';
import { useMenu } from '../dialogs/menu';
import { Icon, type IconName } from '../ui/Icon';
import { SettingRow } from './SettingRow';

interface Props<Value> {
  icon: IconName;
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => Promise<void>;
}

/** A setting whose options are too many, or too long, to stand side by side. */
export function MenuRow<Value>({ icon, label, options, value, onChange }: Props<Value>): ReactNode {
  const menu = useMenu();
  const items = options.map((option) => ({
    label: option.label,
    isChecked: option.value === value,
    run: () => onChange(option.value),
  }));
  return (
    <SettingRow
      {...{ icon, label }}
      detail={items.find(({ isChecked }) => isChecked)?.label}
      trailing={<Icon name="expanded" />}
      onPress={(event) => menu(label, items, event)}
    />
  );
}
