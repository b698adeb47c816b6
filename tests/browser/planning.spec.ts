import { expect, PHONE, test } from './support/fixtures';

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
  await page.addInitScript(() => {
    const shown: object[] = [];
    const Recorded = Object.assign(
      function (this: object) {
        shown.push(this);
      },
      { permission: 'granted', requestPermission: () => Promise.resolve('granted') },
    );
    Object.assign(Recorded.prototype as object, { close: () => undefined });
    Object.assign(globalThis, { Notification: Recorded, shown });
  });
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
