import type { Page } from '@playwright/test';

interface InputMethod {
  /** Shows `text` as not yet chosen, in place of what was composed before. */
  compose(text: string): Promise<unknown>;
  commit(text: string): Promise<unknown>;
}

/** Types as a Japanese or Chinese keyboard does. */
export async function inputMethodOf(page: Page): Promise<InputMethod> {
  const session = await page.context().newCDPSession(page);
  return {
    compose: (text) =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    commit: (text) => session.send('Input.insertText', { text }),
  };
}
