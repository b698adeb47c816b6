import { EMAIL } from '../support/account';
import { newProfile } from '../support/command';
import { DESKTOP, expect, PHONE, test } from './support/fixtures';

for (const [size, options] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`on a ${size}, History shows what other devices kept and who wrote it, offline too`, async ({
    server,
    openDevice,
  }) => {
    const laptop = newProfile();
    await laptop.ok(['login', server.url, EMAIL]);
    const id = await laptop.ok(['add', 'Trip'], 'Go by train\nPack light');
    for (const body of ['Go by ferry\nPack light', 'Stay at home'])
      await laptop.ok(['write', id], body);
    await laptop.ok(['sync']);
    const app = await openDevice(options);
    await app.connect();
    await app.page.goto(`${app.url}/account`);
    await app.button('Add name').click();
    await app.field('Your name').fill('Ann Lee');
    await app.button('Save').click();
    await expect(app.button('Change name')).toBeVisible();
    await app.page.goto(app.url);
    await app.row('Trip').click();

    await app.page.route('**/api/history/read', (route) => route.abort());
    await app.menu('Note actions', 'History');
    await expect(app.text(/^These are only the versions on this device/)).toBeVisible();
    await app.page.unroute('**/api/history/read');
    await app.button('Try again').click();

    await expect(app.text(new RegExp(`^Ann Lee \\(${EMAIL}\\) · shn on `))).toBeVisible();
    await expect(app.text('Go by ferry')).toBeVisible();
    await app.button('Older version').click();
    await app.button('Restore this version').click();
    await expect(app.body).toContainText('Go by train');

    await app.page.context().setOffline(true);
    await app.menu('Note actions', 'History');
    await expect(app.text(/^You are offline, so these are only the versions/)).toBeVisible();
    await app.button('All versions').click();
    await expect(app.page.getByRole('menu').getByText(/^Ann Lee/)).toHaveCount(3);
  });
}
