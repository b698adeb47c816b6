import { HUES, NOTE_STYLES } from '@shn/markdown';
import type { Appearance } from '../contract';
import { element } from './element';

const SURFACE_STYLES = `
.shn-surface { position: relative; box-sizing: border-box; background: var(--page); color: var(--text); font: var(--size)/1.6 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; scrollbar-color: var(--line) transparent; }
.shn-surface [hidden] { display: none !important; }
.shn-surface :is(button, a, input, summary):focus-visible { outline: 2px solid var(--accent); outline-offset: -2px; }
.shn-icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round; }
.shn-button { display: inline-flex; flex: none; align-items: center; justify-content: center; box-sizing: border-box; min-width: 44px; min-height: 44px; padding: 0 12px; border: 0; border-radius: 10px; background: none; color: var(--accent); font: inherit; font-weight: 500; cursor: pointer; touch-action: manipulation; }
.shn-button[aria-label] { padding: 0; color: var(--muted); }
@media (hover: hover) { .shn-button:enabled:hover { background: var(--inset); } }
.shn-button:enabled:is(:active, [aria-pressed=true]) { background: var(--accentWash); color: var(--accent); }
.shn-button:disabled { opacity: 0.35; cursor: default; }
`;

export function surfaceStyles(own: string): string {
  return NOTE_STYLES + SURFACE_STYLES + own;
}

/** Sets the variables that every style sheet here takes its colours and sizes from. */
export function applyAppearance(root: HTMLElement, { palette, fontSize }: Appearance): void {
  const { isDark, ...colours } = palette;
  const scheme = isDark ? 'dark' : 'light';
  root.style.colorScheme = scheme;
  for (const [name, value] of Object.entries({
    ...colours,
    ...HUES[scheme],
    size: `${fontSize}px`,
  }))
    root.style.setProperty(`--${name}`, value);
}

/** An element that fills `parent` and carries its own styles, so removing it leaves nothing. */
export function mountSurface(parent: HTMLElement, name: string, styles: string): HTMLElement {
  const sheet = element('style', {}, surfaceStyles(styles));
  return parent.appendChild(
    element('div', { class: `shn-surface ${name}`, style: 'width: 100%; height: 100%' }, sheet),
  );
}
