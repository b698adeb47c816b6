import { localDate, startOfDay } from '@shn/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../actions/use-attempt';
import { useForm } from '../actions/use-form';
import { useShowDialog } from '../dialogs/dialog-host';
import { DialogForm } from '../dialogs/DialogForm';
import { describeError } from '../i18n/describe-error';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { Calendar, monthOf } from './Calendar';

interface Request {
  title: string;
  /** Without one, the next full hour is offered. */
  initial: string | null;
  /** Names the button that saves null. */
  removal?: string | false;
  save: (time: Date | null) => Promise<unknown>;
}

/** Asks for a day and a time of day. */
export function useTimePicker(): (request: Request) => void {
  const show = useShowDialog();
  return (request) =>
    void show(request, (close) => <TimePicker {...request} close={() => close()} />);
}

/** Takes 8:30, 08.30, 0830 and 8:30 pm. */
function timeOn(day: string, typed: string): Date | null {
  const [, hour, minute = '0', half] =
    /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))? ?(?:([ap])m?)?$/.exec(typed.trim().toLowerCase()) ?? [];
  if (!hour) return null;
  const time = startOfDay(day);
  time.setHours(
    half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour),
    Number(minute),
  );
  return time;
}

function nextHour(): Date {
  const time = new Date();
  time.setHours(time.getHours() + 1, 0, 0, 0);
  return time;
}

function TimePicker({ initial, removal, save, close }: Request & { close: () => void }): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const [start] = useState(() => (initial ? new Date(initial) : nextHour()));
  const [day, setDay] = useState(localDate(start));
  const [month, setMonth] = useState(monthOf(day));
  const form = useForm({
    initial: { time: start.toTimeString().slice(0, 5) },
    validate: ({ time }) => ({ time: !timeOn(day, time) && t('calendar.badTime') }),
    submit: ({ time }) => save(timeOn(day, time)).then(close),
    explain: (error) => ({ time: describeError(t, error) }),
  });

  return (
    <DialogForm submit={{ label: t('common.save'), onPress: form.submit }} onCancel={close}>
      <Calendar month={month} onMonth={setMonth} chosen={day} onPick={setDay} />
      <TextField
        label={t('calendar.time')}
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        {...form.field('time')}
      />
      {removal && (
        <Button
          kind="quiet"
          label={removal}
          onPress={() => attempt(() => save(null).then(close))}
        />
      )}
    </DialogForm>
  );
}
