// The script of a public page: it decrypts the note if that is encrypted, and draws its diagrams.
import { openSnapshot, webPrimitives } from '@shn/crypto';
import { renderPublicHtml } from '@shn/markdown/public';
import { drawDiagrams } from './diagrams';
import { showFiles } from './files';

const INSECURE = 'A browser can decrypt this note only over HTTPS. Tell whoever runs the server.';
const WRONG_KEY =
  'This link is incomplete: the key after its # sign is missing or wrong. Ask for the whole link.';

const find = (selector: string) => document.querySelector(selector) as HTMLElement;

async function decrypt(article: HTMLElement, box: string): Promise<void> {
  const status = find('main > p');
  const note = await openSnapshot(webPrimitives, location.hash.slice(1), box);
  if (!note) {
    status.textContent = isSecureContext ? WRONG_KEY : INSECURE;
    addEventListener('hashchange', () => location.reload());
    return;
  }
  status.remove();
  document.title = find('main > h1').textContent = note.title || 'Untitled';
  article.innerHTML = renderPublicHtml(note.body, note.files);
  showFiles(article, note.files);

  // Following a footnote in the usual way would take the key out of the address.
  for (const link of article.querySelectorAll<HTMLAnchorElement>('a[href^="#"]:not([download])')) {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      document.getElementById(link.getAttribute('href')?.slice(1) ?? '')?.scrollIntoView();
    });
  }
}

async function show(): Promise<void> {
  const article = find('article');
  const { snapshot } = article.dataset;
  if (snapshot) await decrypt(article, snapshot);
  await drawDiagrams(article);
}

void show();
