import { addDays, localDate } from '@shn/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dayAndTime, dayInWords } from '../src/i18n/dates';
import { notifications } from '../src/platform/notifications';
import { forceStop, pressNotification } from './native/expo-notifications';
import { phone } from './native/phone';
import { chooseFrom, find, launch, press, startLocally, type } from './support/app';

const inDays = (count: number) => addDays(localDate(new Date()), count);
const atEight = (day: string) => new Date(`${day}T08:00`);

async function pickEight(button: string, day: string) {
  await press(button);
  await press(dayInWords(day));
  await type('Time', '08:00');
  await press('Save');
}

async function startTodo() {
  await startLocally();
  await press(/^All notes, /);
  await press('New to-do');
  await type('Title', 'Stretch');
}

async function remindAndShowReminders() {
  await startTodo();
  await pickEight('Remind me', inDays(1));
  await find(/^Reminder .*8:00/);
  await press('Back');
  await press('Notebooks and tags');
  await press('Reminders');
}

const alarmsBecome = (...kinds: string[]) =>
  waitFor(() => expect([...phone.alarms.values()]).toEqual(kinds));

test('check 9: a daily to-do that is ticked moves a day on with its reminder, and is unticked', async () => {
  await startTodo();
  await pickEight('Due date', inDays(1));
  await find(/^Due .*8:00/);
  await chooseFrom('Repeat', 'Every day');
  await find('Every day');
  await pickEight('Remind me', inDays(1));
  await find(/^Reminder .*8:00/);

  await press('Done: Stretch', 'checkbox');

  const next = atEight(inDays(2));
  await find(`Due ${dayAndTime(next.toISOString())}`);
  expect(await find('Done: Stretch', 'checkbox')).not.toBeChecked();
  const pending = [{ content: { title: 'Stretch' }, trigger: { date: next } }];
  await waitFor(() => expect(phone.notifications).toMatchObject(pending));

  screen.unmount();
  phone.notifications = [];
  launch();
  await waitFor(() => expect(phone.notifications).toMatchObject(pending));
  act(() => pressNotification());
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Stretch');
  act(() => pressNotification('snooze'));
  await waitFor(() => expect(phone.notifications).not.toMatchObject(pending));
});

test('with notifications denied, Reminders shows a banner and keeps the reminder', async () => {
  phone.allowsNotifications = false;
  await remindAndShowReminders();

  await screen.findByText(/^Notifications are turned off/);
  await find('Snooze Stretch');
  expect(phone.notifications).toEqual([]);
});

if (Platform.OS === 'android')
  test('a banner leads to the setting for exact alarms, and allowing them sets them anew', async () => {
    await remindAndShowReminders();
    await screen.findByText(/up to an hour late/);
    await alarmsBecome('inexact');

    await press('Open settings');

    await alarmsBecome('exact');
    expect(screen.queryByText(/up to an hour late/)).toBeNull();
  });

test('alarms that a force-stop cancelled are set again at the next start', async () => {
  phone.allowsExactAlarms = true;
  await remindAndShowReminders();
  await alarmsBecome('exact');

  screen.unmount();
  forceStop();
  launch();

  await alarmsBecome('exact');
});

test('an alarm that falls due is left to arrive, and does not keep later ones from being set', async () => {
  const now = Date.now();
  const inMinutes = (count: number) => ({
    noteId: `note-${count}`,
    title: 'Stretch',
    at: new Date(now + count * 60_000).toISOString(),
  });
  const labels = { kind: 'Reminder', snooze: 'Snooze' };
  const waiting = () => [...phone.alarms.keys()].map((id) => id.split(' ')[0]);
  await notifications.schedule([inMinutes(1)], labels);
  const clock = jest.spyOn(Date, 'now');
  try {
    clock.mockReturnValue(now + 2 * 60_000);
    await notifications.schedule([inMinutes(1), inMinutes(3000)], labels);
    expect(waiting()).toEqual(['note-1', 'note-3000']);

    clock.mockReturnValue(now + 2000 * 60_000);
    await notifications.schedule([inMinutes(3000)], labels);
    expect(waiting()).toEqual(['note-3000']);
  } finally {
    clock.mockRestore();
  }
});
