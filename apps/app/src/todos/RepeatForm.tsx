import { fromPlainRule, REPEAT_UNITS, toPlainRule, WEEKDAYS, type PlainRule } from '@shn/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useForm } from '../actions/use-form';
import { DialogForm } from '../dialogs/DialogForm';
import { weekdayName } from '../i18n/dates';
import { describeError } from '../i18n/describe-error';
import { Choice } from '../ui/Choice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { describeRule } from './describe-rule';

interface Props {
  recurrence: string | null;
  save: (rule: string) => Promise<unknown>;
  close: () => void;
}

const ENDINGS = ['never', 'count', 'until'] as const;
const isCount = (text: string) => /^[1-9]\d{0,3}$/.test(text.trim());
const isDay = (text: string) => /^\d{4}-\d\d-\d\d$/.test(text.trim());

/** Builds a rule from plain choices, and says it back. */
export function RepeatForm({ recurrence, save, close }: Props): ReactNode {
  const { t } = useTranslation();
  const given = recurrence ? toPlainRule(recurrence) : null;
  const [unit, setUnit] = useState(given?.unit ?? 'WEEKLY');
  const [weekdays, setWeekdays] = useState(given?.weekdays ?? []);
  const [ending, setEnding] = useState<(typeof ENDINGS)[number]>(
    given?.count ? 'count' : given?.until ? 'until' : 'never',
  );

  type Values = Record<'interval' | 'count' | 'until', string>;
  const ruleFrom = ({ interval, count, until }: Values) =>
    fromPlainRule({
      unit,
      weekdays,
      interval: Number(interval),
      count: ending === 'count' ? Number(count) : null,
      until: ending === 'until' ? until.trim() : null,
    });
  const form = useForm<keyof Values>({
    initial: {
      interval: String(given?.interval ?? 1),
      count: String(given?.count ?? 10),
      until: given?.until ?? '',
    },
    validate: ({ interval, count, until }) => ({
      interval: !isCount(interval) && t('repeat.badNumber'),
      count: ending === 'count' && !isCount(count) && t('repeat.badNumber'),
      until: ending === 'until' && !isDay(until) && t('repeat.badDay'),
    }),
    submit: (values) => save(ruleFrom(values)).then(close),
    explain: (error) => ({ [ending === 'until' ? 'until' : 'interval']: describeError(t, error) }),
  });
  const rule = ruleFrom(form.values);

  const weekday = (day: PlainRule['weekdays'][number]) => {
    const isOn = weekdays.includes(day);
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-label={weekdayName(day, 'long')}
        aria-checked={isOn}
        isActive={isOn}
        onPress={() => setWeekdays(isOn ? weekdays.filter((on) => on !== day) : [...weekdays, day])}
        style={styles.weekday}
      >
        <Text variant="label" color={isOn ? 'accent' : 'muted'}>
          {weekdayName(day, 'short')}
        </Text>
      </Touchable>
    );
  };

  return (
    <DialogForm submit={{ label: t('common.save'), onPress: form.submit }} onCancel={close}>
      <TextField label={t('repeat.interval')} inputMode="numeric" {...form.field('interval')} />
      <Choice
        label={t('repeat.unit')}
        options={REPEAT_UNITS.map((value) => ({ value, label: t(`repeat.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      {unit === 'WEEKLY' && <View style={styles.weekdays}>{WEEKDAYS.map(weekday)}</View>}
      <Choice
        label={t('repeat.ending')}
        options={ENDINGS.map((value) => ({ value, label: t(`repeat.endings.${value}`) }))}
        value={ending}
        onChange={setEnding}
      />
      {ending === 'count' && (
        <TextField label={t('repeat.count')} inputMode="numeric" {...form.field('count')} />
      )}
      {ending === 'until' && (
        <TextField
          label={t('repeat.lastDay')}
          placeholder={t('repeat.dayFormat')}
          keyboardType="numbers-and-punctuation"
          {...form.field('until')}
        />
      )}
      <Text color="muted" role="status">
        {toPlainRule(rule) ? describeRule(t, rule) : ' '}
      </Text>
    </DialogForm>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
});
