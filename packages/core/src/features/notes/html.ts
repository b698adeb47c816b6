// A subpath of its own, so that only those who render pay for loading the renderer.
import { renderHtml } from '@shn/markdown';
import { renderFormula } from '@shn/markdown/formulas';

export function noteToHtml(body: string): string {
  return renderHtml(body, { renderFormula });
}
