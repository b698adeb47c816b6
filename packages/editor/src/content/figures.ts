import { diagramConfig, diagramImage, FORMULA_LIMITS } from '@shn/markdown';
import type Katex from 'katex';
import type { Mermaid } from 'mermaid';
import type { ContentOptions } from '../contract';
import { element } from '../ui/element';
import { loadVendorFile } from '../loading/vendor';

// These globals exist once their scripts have loaded.
declare const katex: typeof Katex;
declare const mermaid: Mermaid;

const DIAGRAM_FONT_SIZE = 16;

function failure(summary: string, error: unknown, source: string): HTMLElement {
  const cause =
    error instanceof Error ? error.message.replace('KaTeX parse error: ', '') : String(error);
  return element(
    'span',
    { class: 'shn-failure' },
    element('b', {}, summary),
    element('span', {}, cause),
    element('code', {}, source),
  );
}

export async function showFormula(
  slot: HTMLElement,
  { vendorUrl, labels }: ContentOptions,
): Promise<void> {
  const tex = slot.textContent;
  try {
    await Promise.all(['katex.js', 'katex.css'].map((name) => loadVendorFile(vendorUrl + name)));
    katex.render(tex, slot, { ...FORMULA_LIMITS, displayMode: slot.matches('.formula-display') });
  } catch (error) {
    slot.replaceChildren(failure(labels.formulaFailed, error, tex));
  }
}

export async function showDiagram(
  slot: HTMLElement,
  { vendorUrl, labels, palette }: ContentOptions,
): Promise<void> {
  const source = slot.textContent;
  try {
    await loadVendorFile(`${vendorUrl}mermaid.js`);
    const { svg } = await mermaid.render('diagram', source, { config: diagramConfig(palette) });
    const { src, width } = diagramImage(svg);
    const image = element('img', {
      alt: source,
      src,
      style: `width: ${width / DIAGRAM_FONT_SIZE}em`,
    });
    await image.decode();
    slot.replaceWith(element('figure', { class: 'diagram' }, image));
  } catch (error) {
    slot.replaceWith(element('figure', {}, failure(labels.diagramFailed, error, source)));
  }
}
