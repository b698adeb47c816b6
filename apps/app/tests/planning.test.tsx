import { addDays, localDate } from '@shn/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { dayAndTime, dayInWords } from '../src/i18n/dates';
import { pressNotification } from './native/expo-notifications';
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
  await startTodo();
  await pickEight('Remind me', inDays(1));
  await find(/^Reminder .*8:00/);
  await press('Back');
  await press('Notebooks and tags');
  await press('Reminders');

  await screen.findByText(/^Notifications are turned off/);
  await find('Snooze Stretch');
  expect(phone.notifications).toEqual([]);
});
