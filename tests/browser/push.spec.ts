import { itemWrite } from '../support/api';
import { shn } from '../support/command';
import { Remote } from '../support/remote';
import { expect, test } from './support/fixtures';

test.use({ serverSettings: { SHN_PUSH_ALLOW_PRIVATE: 'true' } });

test('the switch gives the server the times of reminders, and a push shows a notification', async ({
  server,
  openDevice,
}) => {
  const [script, reminderAt] = [await Remote.signIn(server.url), '2099-01-01T08:00:00.000Z'];
  const id = crypto.randomUUID();
  await script.send('PUT', `/items/${id}`, itemWrite());
  await script.send(
    'PUT',
    `/items/filing-${id}`,
    itemWrite({ type: 'filing', content: { reminderAt } }),
  );
  const app = await openDevice({ permissions: ['notifications'], serviceWorkers: 'allow' });
  const { page } = app;
  // A real subscription would call the browser maker's service.
  await page.addInitScript((endpoint) => {
    PushManager.prototype.subscribe = () => Promise.resolve({ endpoint } as PushSubscription);
  }, `${server.url}/never-due`);
  const jobs = async () => (await shn(['admin', 'jobs', '--data', server.dataFolder])).stdout;
  await app.connect();
  await app.inSidebar('Settings');
  const toggle = page.getByRole('switch', { name: /Remind me when/ });

  await toggle.click();
  await expect.poll(jobs).toContain(`push  done never  next ${reminderAt}`);
  await toggle.click();
  await expect.poll(jobs).not.toContain('push');

  const browser = await page.context().newCDPSession(page);
  const registered = new Promise<string>((resolve) => {
    browser.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    });
  });
  await browser.send('ServiceWorker.enable');
  const registrationId = await registered;
  const inWorker = (code: string) => page.context().serviceWorkers()[0]?.evaluate(code);
  await page.goto('about:blank');
  await expect.poll(() => inWorker('clients.matchAll().then((all) => all.length)')).toBe(0);
  // Only the system's own part is replaced.
  await inWorker('void (registration.showNotification = async (title) => (self.shown = title))');

  await browser.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId,
    data: '',
  });

  await expect.poll(() => inWorker('self.shown')).toBe('Reminder');
});
