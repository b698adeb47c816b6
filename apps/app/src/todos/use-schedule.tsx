import { ruleOf, type NoteSummary } from '@shn/core';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useTimePicker } from '../calendar/time-picker';
import { useCore } from '../core/hooks';
import { useShowDialog } from '../dialogs/dialog-host';
import { useMenu } from '../dialogs/menu';
import { oneLine, usePrompt } from '../dialogs/prompt';
import { describeRule } from './describe-rule';
import { RepeatForm } from './RepeatForm';

const USUAL_RULES = [
  'FREQ=DAILY',
  'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
  'FREQ=WEEKLY',
  'FREQ=MONTHLY',
  'FREQ=YEARLY',
];

interface Pickers {
  pickDue: () => void;
  pickRepeat: (event: GestureResponderEvent) => void;
}

export function useSchedule({ id, dueAt, recurrence }: NoteSummary): Pickers {
  const { t } = useTranslation();
  const { todos } = useCore();
  const pickTime = useTimePicker();
  const menu = useMenu();
  const show = useShowDialog();
  const prompt = usePrompt();
  const rule = recurrence && ruleOf(recurrence);
  const repeat = (chosen: string | null) => todos.schedule(id, { recurrence: chosen });
  const title = t('repeat.title');

  return {
    pickDue: () =>
      pickTime({
        title: t('todo.dueDate'),
        initial: dueAt,
        removal: !!dueAt && t('todo.removeDue'),
        save: (time) => todos.schedule(id, { dueAt: time?.toISOString() ?? null }),
      }),
    pickRepeat: (event) =>
      menu(
        title,
        [
          ...[null, ...USUAL_RULES].map((usual) => ({
            label: usual ? describeRule(t, usual) : t('repeat.never'),
            isChecked: usual === rule,
            run: () => repeat(usual),
          })),
          {
            label: t('repeat.custom'),
            isChecked: !!rule && !USUAL_RULES.includes(rule),
            run: () =>
              show({ title }, (close) => (
                <RepeatForm recurrence={recurrence} save={repeat} close={() => close()} />
              )),
          },
          {
            label: t('repeat.written'),
            run: () =>
              prompt({
                title,
                action: t('common.save'),
                fields: oneLine(t, rule ?? 'FREQ=MONTHLY;BYDAY=-1FR', t('repeat.rrule')),
                submit: ({ text }) => repeat(text),
              }),
          },
        ],
        event,
      ),
  };
}
