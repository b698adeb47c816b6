import type { Page } from '@playwright/test';
import type { App } from './support/app';
import { expect, PHONE, test } from './support/fixtures';

/** The page's `shown` gets each notification. */
async function recordNotifications(page: Page) {
  await page.addInitScript(() => {
    const shown: object[] = [];
    const Recorded = Object.assign(
      function (this: object, title: string) {
        shown.push(Object.assign(this, { title }));
      },
      { permission: 'granted', requestPermission: () => Promise.resolve('granted') },
    );
    Object.assign(Recorded.prototype as object, { close: () => undefined });
    Object.assign(globalThis, { Notification: Recorded, shown });
  });
}

test('a search is completed, highlighted in its results and in the note, and saved', async ({
  openDevice,
}) => {
  const app = await openDevice();
  const { page } = app;
  await app.useLocally();
  await app.addNote('Jobs', `${'Nothing here.\n\n'.repeat(80)}Send the résumé today.`);
  await app.addNote('Shopping', 'Milk');

  await page.getByRole('searchbox').fill('resume ty');
  await app.button('type:').click();
  await app.button('note').click();
  await expect(page.getByTestId('found')).toHaveText(['résumé']);
  await app.row('Jobs').click();

  await expect(app.body.getByText('Send the résumé today.')).toBeInViewport();
  await expect.poll(() => page.evaluate(() => CSS.highlights.get('shn-found')?.size)).toBe(1);
  await app.button('Save this search').click();
  await app.field('Name').fill('Applications');
  await app.button('Save').click();
  await app.button('Applications, 1 note').click();
  await expect(page.getByRole('searchbox')).toHaveValue('resume type:note');
});

test('check 9: a daily to-do that is ticked moves a day on, and is unticked', async ({
  openDevice,
}) => {
  const app = await openDevice({ ...PHONE, locale: 'en-US', timezoneId: 'America/New_York' });
  await app.page.clock.install({ time: '2027-03-13T12:00:00-05:00' });
  await app.useLocally();
  await app.button('New to-do').click();
  await app.field('Title').fill('Stretch');
  await app.button('Due date').click();
  await app.field('Time').fill('8:00');
  await app.button('Save').click();
  await app.menu('Repeat', 'Every day');
  await expect(app.button('Every day')).toBeVisible();

  const box = app.page.getByRole('checkbox', { name: 'Done: Stretch' });
  await box.click();

  await expect(app.button(/^Due Mar 14, 8:00\sAM$/)).toBeVisible();
  await expect(box).not.toBeChecked();
  await expect(app.body).toContainText('Completed: due 2027-03-13 08:00');

  await app.menu('Every day', 'Custom…');
  await app.field('Every').fill('2');
  await app.page.getByRole('radio', { name: 'Weeks' }).click();
  await app.page.getByRole('checkbox', { name: 'Thursday' }).click();
  await app.button('Save').click();
  await app.menu('Every 2 weeks on Thu', 'Write a rule…');
  await app.field('iCalendar rule (RRULE)').fill('FREQ=OFTEN');
  await app.button('Save').click();
  await expect(app.page.getByRole('alert')).toContainText('cannot be followed');
});

test('late at UTC−5 a picked day opens, and its reminder fires and is snoozed', async ({
  openDevice,
}) => {
  const app = await openDevice({ locale: 'en-US', timezoneId: 'America/Bogota' });
  const { page } = app;
  await page.clock.install({ time: '2027-03-09T23:00:00-05:00' });
  await recordNotifications(page);
  await app.useLocally();
  await app.button('Today').click();
  await expect(app.field('Title')).toHaveValue('2027-03-09');
  await app.button('Tuesday, March 9, 2027').click();
  await expect(app.button('Tuesday, March 9, 2027, has a note')).toBeVisible();
  await app.button('Friday, March 5, 2027').click();
  await expect(app.field('Title')).toHaveValue('2027-03-05');
  await app.button('Next daily note').click();
  await expect(app.field('Title')).toHaveValue('2027-03-09');

  await app.menu('Note actions', 'Remind me');
  await app.button('Tuesday, March 9, 2027').last().click();
  await app.field('Time').fill('11:20 pm');
  await app.button('Save').click();
  await app.button('Reminders').click();
  await expect(app.text('Upcoming')).toBeVisible();
  await page.clock.fastForward('21:00');
  await expect(app.text('Overdue')).toBeVisible();
  await app.menu('Snooze 2027-03-09', 'In an hour');
  await expect(app.text('Upcoming')).toBeVisible();

  expect(await page.evaluate('shown.length')).toBe(1);
  await page.evaluate('shown[0].onclick()');
  await expect(app.field('Title')).toHaveValue('2027-03-09');
});

test('a reminder is scheduled anew after a sync, an edit and a restart', async ({ openDevice }) => {
  const place = { locale: 'en-US', timezoneId: 'UTC' };
  const [app, other] = await Promise.all([openDevice(place), openDevice(place)]);
  const { page } = app;
  for (const device of [app, other]) await device.page.clock.install({ time: '2027-03-09T08:00Z' });
  await recordNotifications(page);
  await Promise.all([app.connect(), other.connect()]);
  const shownAfter = async (time: string) => {
    await page.clock.fastForward(time);
    return page.evaluate('shown.map(({ title }) => title)');
  };
  const snooze = async (device: App, title: string, until: string, shown: RegExp) => {
    await device.menu(`Snooze ${title}`, until);
    await expect(app.text(shown).first()).toBeVisible();
  };

  await other.addNote('Dentist');
  await other.menu('Note actions', 'Remind me');
  await other.button('Tuesday, March 9, 2027').click();
  await other.field('Time').fill('8:30');
  await other.button('Save').click();
  for (const device of [app, other]) await device.button('Reminders').click();
  await expect(app.text('Upcoming')).toBeVisible();
  await snooze(other, 'Dentist', 'In an hour', /9:0\d\sAM/);
  expect(await shownAfter('40:00')).toEqual([]);
  expect(await shownAfter('25:00')).toEqual(['Dentist']);

  await snooze(app, 'Dentist', 'In 10 minutes', /9:1\d\sAM/);
  expect(await shownAfter('11:00')).toEqual(['Dentist', 'Dentist']);

  await snooze(app, 'Dentist', 'In an hour', /10:1\d\sAM/);
  await page.reload();
  await expect(app.text('Upcoming')).toBeVisible();
  expect(await shownAfter('01:01:00')).toEqual(['Dentist']);
});

test('templates fill in the date, for an ordinary note and for a day', async ({ openDevice }) => {
  const app = await openDevice();
  await app.page.clock.install({ time: '2027-03-09T12:00' });
  await app.useLocally();
  await app.menu('List actions', 'New from template');
  await app.choose('New template');
  await app.field('Title').fill('Meeting');
  await app.typeAtEnd('Agenda');
  await app.menu('List actions', 'New from template');
  await app.choose('Meeting');
  await expect(app.body).toHaveText(/^2027-03-09 12:0\d\s*Agenda$/);

  await app.button('Daily').click();
  await app.button('Edit the daily template').click();
  await app.typeAtEnd('Log of {{date}}');
  await app.button('Today').first().click();
  await expect(app.body).toContainText('Log of 2027-03-09');
});
