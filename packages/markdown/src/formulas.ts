import katex from 'katex';
import { FORMULA_LIMITS } from './render/formula-limits';

/** For `renderHtml` where there is no DOM. MathML needs no script, style sheet or font. */
export function renderFormula(tex: string, isDisplay: boolean): string {
  return katex.renderToString(tex, {
    ...FORMULA_LIMITS,
    displayMode: isDisplay,
    output: 'mathml',
    throwOnError: false,
    errorColor: 'var(--red)',
  });
}
