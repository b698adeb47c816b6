import { Key, type WebDriver, type WebElement } from 'selenium-webdriver';
import { expect, onTestFinished, vi } from 'vitest';
import { temporaryFolder } from '../support/folders';
import { launchFirefox, type Preferences } from './launch';

const PATIENCE = { timeout: 40_000, interval: 50 };

const ROLES = {
  button: 'button, [role=button]',
  row: '[data-testid=note-list] :is(button, [role=button])',
  menuitem: '[role=menuitem]',
  field: 'input, textarea, [role=textbox]',
  heading: 'h1, [role=heading]',
};
type Role = keyof typeof ROLES;

/** Runs in the page. The last one is on top, where a dialog repeats a name. */
function findNamed(selector: string, start: string): Element | undefined {
  return [...document.querySelectorAll(selector)].findLast(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      (element.ariaLabel ?? element.textContent).startsWith(start),
  );
}

interface Browser {
  profile?: string;
  preferences?: Preferences;
}

const hasFocus = (element: Element) => element === document.activeElement;

/** The web app in Firefox. Things are found by how their names start, and waited for. */
export class App {
  private isOpen = true;

  private constructor(readonly driver: WebDriver) {}

  /** It is closed when the test ends. */
  static async open(
    url: string,
    { profile = temporaryFolder(), preferences = {} }: Browser = {},
  ): Promise<App> {
    const app = new App(await launchFirefox(profile, preferences));
    onTestFinished(() => app.quit());
    await app.driver.get(url);
    return app;
  }

  async quit(): Promise<void> {
    if (!this.isOpen) return;
    this.isOpen = false;
    await this.driver.quit();
  }

  /** All the text that is on screen. */
  readonly shown = (): Promise<string> => this.driver.executeScript(() => document.body.innerText);

  readonly body = (): Promise<string> => this.with('field', 'Note text', (text) => text.getText());

  async has(role: Role, name: string): Promise<boolean> {
    return !!(await this.driver.executeScript(findNamed, ROLES[role], name));
  }

  /** Tries again if the element is missing, covered, or replaced while it is being used. */
  with<Result>(
    role: Role,
    name: string,
    use: (element: WebElement) => Promise<Result>,
  ): Promise<Result> {
    return vi.waitFor(async () => {
      const found = await this.driver.executeScript<WebElement | null>(
        findNamed,
        ROLES[role],
        name,
      );
      if (found) return use(found);
      throw new Error(`No ${role} "${name}" among:\n${await this.shown()}`);
    }, PATIENCE);
  }

  see(role: Role, name: string): Promise<void> {
    return this.with(role, name, () => Promise.resolve());
  }

  press(name: string, role: Role = 'button'): Promise<void> {
    return this.with(role, name, (element) => element.click());
  }

  /** At the end of what the field holds. */
  async type(field: string, ...keys: string[]): Promise<void> {
    await this.with('field', field, async (element) => {
      await element.click();
      expect(await this.driver.executeScript(hasFocus, element)).toBe(true);
    });
    await this.driver
      .actions()
      .keyDown(Key.CONTROL)
      .sendKeys(Key.END)
      .keyUp(Key.CONTROL)
      .sendKeys(...keys)
      .perform();
  }

  /** Returns once the note is saved and in the list. */
  async addNote(title: string, body: string): Promise<void> {
    await this.press('New note');
    // The note that was open has a title field too.
    await expect
      .poll(() => this.with('field', 'Title', (field) => field.getAttribute('value')))
      .toBe('');
    await this.see('field', 'Note text');
    // A new note takes the focus, which must not happen in the middle of a word.
    await expect
      .poll(() => this.driver.executeScript(() => document.activeElement?.ariaLabel))
      .toMatch(/^(Title|Note text)$/);
    await this.type('Title', title);
    await this.type('Note text', body);
    await this.expectRow(title, body);
  }

  /** The list shows only what is saved. */
  async expectRow(title: string, text: string): Promise<void> {
    await expect.poll(() => this.with('row', title, (row) => row.getText())).toContain(text);
  }

  async attach(path: string): Promise<void> {
    // WebDriver cannot work the system's chooser, so that is kept shut, and the field is filled.
    await this.driver.executeScript(() =>
      addEventListener('click', (event) => {
        if (event.target instanceof HTMLInputElement) event.preventDefault();
      }),
    );
    await this.press('Attachment');
    const input = await vi.waitFor(
      () => this.driver.findElement({ css: 'input[type=file]' }),
      PATIENCE,
    );
    await input.sendKeys(path);
  }

  async expectPicture(): Promise<void> {
    const isDrawn = () =>
      [...document.querySelectorAll<HTMLImageElement>('[role=textbox] img')].some(
        (image) => image.naturalWidth > 0,
      );
    await expect.poll(() => this.driver.executeScript(isDrawn)).toBe(true);
  }
}
