import { diagramConfig, diagramImage } from '@shn/markdown';
import { DARK_PALETTE, LIGHT_PALETTE } from '@shn/markdown/palette';
import type { Mermaid } from 'mermaid';

/** Exists once its script has loaded. */
declare const mermaid: Mermaid;

/** One that has an error stays as text. */
export async function drawDiagrams(article: HTMLElement): Promise<void> {
  const sources = [...article.querySelectorAll('pre.diagram')];
  if (sources.length === 0) return;
  await new Promise((onload) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { src: '../vendor/mermaid.js', onload }));
  });
  const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
  const config = diagramConfig(isDark ? DARK_PALETTE : LIGHT_PALETTE);

  for (const source of sources) {
    const alt = source.textContent;
    const drawn = await mermaid.render('diagram', alt, { config }).catch(() => null);
    if (!drawn) continue;
    const { src, width } = diagramImage(drawn.svg);
    const figure = Object.assign(document.createElement('figure'), { className: 'diagram' });
    figure.append(Object.assign(new Image(width), { alt, src }));
    source.replaceWith(figure);
  }
}
