import { App } from './support/app';
import { expect, test } from './support/fixtures';

const LONG = 'a long way\n\n'.repeat(40_000);

test('a tab that is closed, or crashes, in the middle of a write loses nothing saved', async ({
  openDevice,
}) => {
  let app = await openDevice();
  await app.useLocally();
  await app.addNote('Kept', 'ferry');

  for (const ending of ['closed', 'crashed']) {
    await app.addNote(`Trip ${ending}`, 'Go');
    const { page } = app;
    const devtools = await page.context().newCDPSession(page);
    // The commit is left unsent, so the tab ends with its transaction open.
    const isMidWrite = page.evaluate(holdBackCommitOf, 'a long way');
    await app.paste(` now\n\n${LONG}`);
    await isMidWrite;
    app = new App(await page.context().newPage(), app.url);
    if (ending === 'crashed') {
      devtools.send('Page.crash').catch(() => undefined);
      await page.waitForEvent('crash');
    }
    await page.close();

    await app.page.goto(app.url);
    await expect(app.row('Kept')).toContainText('ferry');
    await app.row(`Trip ${ending}`).click();
    await expect(app.field('Title')).toHaveValue(`Trip ${ending}`);
    await app.body.press('ControlOrMeta+Home');
    // A tab that closes can still put its unsaved text aside. One that crashes cannot.
    if (ending === 'closed') await expect(app.body).toContainText('Go now');
    else await expect(app.body).toHaveText('Go');
  }

  await app.addNote('Later', 'train');
  await expect(app.button('All notes, 4 notes')).toBeVisible();
});

/** Runs in the page. Resolves when the write that carries `words` is about to be committed. */
function holdBackCommitOf(words: string): Promise<void> {
  return new Promise((resolve) => {
    const post = Reflect.get(MessagePort.prototype, 'postMessage');
    let isWriting = false;
    MessagePort.prototype.postMessage = function (this: MessagePort, ...args: unknown[]) {
      const message = JSON.stringify(args[0]);
      isWriting ||= message.includes(words);
      if (isWriting && message.includes('COMMIT')) resolve();
      else Reflect.apply(post, this, args);
    };
  });
}
