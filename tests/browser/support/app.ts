import { expect, type Locator, type Page } from '@playwright/test';
import { EMAIL, MASTER_PASSWORD, PASSWORD } from '../../support/account';

/** The web app as a person uses it: by the names of things on screen. */
export class App {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The row of the note whose title starts with this pattern. */
  row(title: string): Locator {
    return this.page
      .getByTestId('note-list')
      .getByRole('button', { name: new RegExp(`^${title}`) });
  }

  get body(): Locator {
    return this.field('Note text');
  }

  get preview(): Locator {
    return this.page.getByRole('document', { name: 'Preview' });
  }

  get noteState(): Locator {
    return this.page.getByTestId('note-state');
  }

  private get isPhone(): boolean {
    return (this.page.viewportSize()?.width ?? 0) < 900;
  }

  async useLocally(): Promise<void> {
    await this.page.goto(this.url);
    await this.button('Use locally').click();
    await this.showListAfterWelcome();
  }

  async connect(email: string = EMAIL): Promise<void> {
    await this.page.goto(this.url);
    await this.signIn(email);
    await expect(this.button('Synced')).toBeVisible();
    await this.showListAfterWelcome();
  }

  async signIn(email: string = EMAIL, password: string = PASSWORD): Promise<void> {
    await this.field('Email').fill(email);
    await this.field('Password').fill(password);
    await this.button('Sign in').click();
  }

  private async showListAfterWelcome(): Promise<void> {
    await this.button(/^All notes,/).click();
  }

  /** Expects to be shown each of `affected` first. */
  async turnOnEncryption(affected: string[] = []): Promise<void> {
    await this.page.goto(`${this.url}/encryption`);
    for (const text of affected) await expect(this.text(text)).toBeVisible();
    for (const label of ['Master password', 'Repeat password'])
      await this.page.getByLabel(label, { exact: true }).fill(MASTER_PASSWORD);
    await this.button('Turn on encryption').click();
    await this.button('I have saved it').click();
    await expect(this.button('I have saved it')).toBeHidden();
    await this.page.goto(this.url);
  }

  /** Presses something in the sidebar, which a phone must open first. */
  async inSidebar(name: string | RegExp): Promise<void> {
    if (this.isPhone) await this.button('Notebooks and tags').click();
    await this.button(name).click();
  }

  /** Shows a notebook, a tag, Trash or All notes. */
  go(place: string): Promise<void> {
    return this.inSidebar(new RegExp(`^${place}, `));
  }

  async choose(item: string): Promise<void> {
    await this.page.getByRole('menuitem', { name: item, exact: true }).click();
  }

  async menu(button: string, item: string): Promise<void> {
    await this.button(button).click();
    await this.choose(item);
  }

  async setMode(mode: 'Edit' | 'Preview' | 'Split'): Promise<void> {
    await this.button(/^View: /).click();
    await this.choose(mode);
  }

  async createNotebook(name: string): Promise<void> {
    await this.inSidebar('New notebook');
    await this.field('Name').fill(name);
    await this.button('Create').click();
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  /** Leaves the note open, and possibly not yet saved. */
  async startNote(title: string, body = ''): Promise<void> {
    await this.button('New note').click();
    await expect(this.field('Title')).toHaveValue('');
    await expect(this.page.locator(':focus')).toHaveAccessibleName(/^(Title|Note text)$/);
    await this.field('Title').fill(title);
    await this.body.click();
    await this.paste(body);
  }

  paste(text: string): Promise<void> {
    return this.body.evaluate((editor, pasted) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', pasted);
      editor.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    }, text);
  }

  /** Returns once the note is saved and in the list. */
  async addNote(title: string, body = ''): Promise<void> {
    await this.startNote(title, body);
    if (this.isPhone) await this.button('Back').click();
    await expect(this.row(title)).toBeVisible();
  }

  async typeAtEnd(text: string): Promise<void> {
    await this.body.click();
    await this.page.keyboard.press('ControlOrMeta+End');
    await this.page.keyboard.type(text);
  }
}
