import { expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { execFileSync } from 'node:child_process';
import { EMAIL, PASSWORD } from '../../support/account';
import { newProfile, shn, type ServerProcess } from '../../support/command';
import type { App } from './app';

/** In a process of its own: the app is CommonJS, which Playwright cannot mix with our ES modules. */
function loadStrings(language: string): object {
  const file = `./apps/app/src/i18n/${language === 'en' ? 'en' : `translations/${language}.json`}`;
  const script = 'JSON.stringify(require(process.argv[1]))';
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script, file], {
      encoding: 'utf8',
    }),
  ) as object;
}

const MEETING = `# Budget

Agreed **three** things, see [[Roadmap]] and $e^{i\\pi} = -1$.

- [ ] Send the minutes
- [x] Book a room

| Item | Cost |
| --- | --- |
| Paint | 40 |

---

\`\`\`js
const total = 40; // so far
\`\`\``;

/** Goes to every screen and dialog by touch, in one language, and calls `look` at each. */
export async function tour(
  app: App,
  { server, language }: { server: ServerProcess; language: string },
  look: (screen: string) => Promise<void>,
): Promise<void> {
  const { page } = app;
  const translation = loadStrings(language);
  const i18n = createInstance({ lng: language, resources: { [language]: { translation } } });
  const t = (await i18n.init()) as (key: string, values?: object) => string;
  const control = (key: string, role: 'button' | 'menuitem' | 'radio' = 'button') =>
    page.getByRole(role, { name: new RegExp(`^${t(key)}`) }).last();
  const tap = (...args: Parameters<typeof control>) => control(...args).tap();
  const isPhone = (page.viewportSize()?.width ?? 0) < 900;
  const inSidebar = async (key: string) => {
    if (isPhone) await tap('places.sidebar');
    await tap(key);
  };
  /** Looks at what `open` shows once it has `sign`, and goes back. */
  const visit = async (
    screen: string,
    open: () => Promise<void>,
    sign: string,
    inside?: () => Promise<void>,
  ) => {
    await open();
    const shown = page.getByText(sign).or(page.getByLabel(sign)).filter({ visible: true });
    await expect(shown.first()).toBeVisible();
    await look(screen);
    await inside?.();
    await page.goBack();
    await expect(shown).toHaveCount(0);
  };
  const fromMenu = (key: string) => () => tap('note.actions').then(() => tap(key, 'menuitem'));

  const laptop = newProfile();
  await laptop.ok(['login', server.url, EMAIL]);
  await laptop.ok(
    ['add', 'Roadmap'],
    '---\nkanban-plugin: board\n---\n## Next\n- Paint\n\n## Later\n- Move\n',
  );
  await laptop.ok([
    'add',
    'Water the plants',
    '--todo',
    '--due',
    '2020-01-06T08:00:00Z',
    '--repeat',
    'FREQ=WEEKLY',
  ]);
  await laptop.ok(['rm', await laptop.ok(['add', 'Old idea'])]);
  const id = await laptop.ok(
    ['add', 'Meeting', '--notebook', 'Work/Team', '--tag', 'minutes'],
    MEETING,
  );
  await laptop.ok(['sync']);

  await page.goto(app.url);
  await expect(control('welcome.useLocally')).toBeVisible();
  await look('welcome');
  await page.goto(`${app.url}/connect`);
  await app.field(t('account.email')).fill(EMAIL);
  await app.field(t('account.password')).fill(PASSWORD);
  await look('connect');
  await tap('account.connect.submit');
  await expect(control('sync.synced')).toBeVisible();
  await look('sidebar');
  await tap('places.all');
  await expect(app.row('Meeting')).toBeVisible();
  await look('list');
  await visit('search', () => page.getByLabel(t('list.search')).fill('bud'), t('search.save'));

  await visit('daily', () => inSidebar('daily.title'), t('calendar.next'));
  await visit('boards', () => inSidebar('boards.title'), t('boards.new'));
  await visit('board', () => app.row('Roadmap').tap(), t('boards.addCard'));
  await visit('reminders', () => inSidebar('reminders.title'), t('reminders.overdue'));
  await visit('graph', () => inSidebar('graph.title'), t('graph.orphans'));
  await visit(
    'to-do',
    () => app.row('Water').tap(),
    t('reminders.add'),
    () => visit('reminder', () => tap('reminders.add'), t('calendar.next')),
  );
  await visit(
    'note',
    () => app.row('Meeting').tap(),
    t('editor.labels.body'),
    async () => {
      await visit('menu', () => tap('note.actions'), t('note.moveTo'));
      await visit('tags', fromMenu('tags.edit'), t('tags.name'));
      await visit('share', fromMenu('sharing.share'), t('sharing.invite'));
      await visit('slides', fromMenu('editor.present'), t('editor.labels.nextSlide'));
      await visit('details', fromMenu('note.details.title'), t('note.details.changed'));
      await app.field(t('editor.labels.body')).focus();
      await visit('drawing', () => tap('editor.tools.drawing'), t('editor.labels.eraser'));
      await visit('history', fromMenu('history.title'), t('history.title'));
      await tap('editor.mode');
      await tap('editor.modes.preview', 'menuitem');
      await expect(page.getByRole('table')).toBeVisible();
      await look('preview');
      await tap('editor.mode');
      await tap('editor.modes.edit', 'menuitem');

      await page.context().setOffline(true);
      await app.field(t('editor.labels.body')).press('!');
      await laptop.ok(['write', id], `${MEETING}\n\nFrom the laptop`);
      await laptop.ok(['sync']);
      await page.context().setOffline(false);
      await visit('conflict', () => tap('conflict.compare'), t('conflict.keep.note'));
    },
  );
  await visit(
    'settings',
    () => inSidebar('settings.title'),
    t('settings.signOut'),
    async () => {
      await visit('account', () => tap('security.title'), t('security.changePassword'));
      await visit('encryption', () => tap('encryption.title'), t('account.passwordAgain'));
      await visit('transfer', () => tap('transfer.title'), t('transfer.exportAll'));
      await visit('licences', () => tap('licences.title'), '@codemirror/commands');
    },
  );
  await inSidebar('places.trash');
  await expect(app.row('Old idea')).toBeVisible();
  await look('trash');
  for (const [screen, sign] of [
    ['capture', 'capture.nothing'],
    ['setup', 'account.setup.title'],
    ['admin', 'admin.title'],
  ] as const) {
    await page.goto(`${app.url}/${screen}`);
    await expect(page.getByText(t(sign)).first()).toBeVisible();
    await look(screen);
  }
  await shn(['admin', 'promote', EMAIL, '--data', server.dataFolder]);
  await app.field(t('account.email')).fill(EMAIL);
  await app.field(t('account.password')).fill(PASSWORD);
  await tap('account.admin.submit');
  for (const [tab, sign] of [
    ['accounts', 'admin.add'],
    ['jobs', 'admin.jobs.run'],
    ['backups', 'admin.backups.run'],
  ] as const) {
    await tap(`admin.tabs.${tab}`, 'radio');
    await expect(control(sign)).toBeVisible();
    await look(`admin ${tab}`);
  }
}
