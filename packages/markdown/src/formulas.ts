import katex from 'katex';
import { escapeHtml } from './render/escape';
import { FORMULA_LIMITS } from './render/formula-limits';

/** For `renderHtml` where there is no DOM. MathML needs no script, style sheet or font. */
export function renderFormula(tex: string, isDisplay: boolean): string {
  try {
    return katex.renderToString(tex, {
      ...FORMULA_LIMITS,
      displayMode: isDisplay,
      output: 'mathml',
      throwOnError: false,
      errorColor: 'var(--red)',
    });
  } catch (error) {
    // TeX can nest more deeply than the stack allows.
    if (!(error instanceof RangeError)) throw error;
    return escapeHtml(tex);
  }
}
