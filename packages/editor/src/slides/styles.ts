import { CONTENT_STYLES } from '../content/styles';

export const SLIDE_STYLES = `${CONTENT_STYLES}
.shn-slides { display: flex; flex-direction: column; outline: none; }
.shn-stage { display: flex; flex: 1; min-height: 0; margin: 6vmin max(24px, 8vw) 1vmin; overflow: hidden auto; }
.shn-stage, .shn-stage * { touch-action: pan-y pinch-zoom; }
.shn-slide { width: 100%; min-width: 0; margin: auto; line-height: 1.45; overflow-wrap: normal; }
.shn-slide.shn-note > :last-child { margin-bottom: 0; }
.shn-slide.shn-note h1 { font-size: 1.9em; line-height: 1.15; }
.shn-slide.shn-note h2 { font-size: 1.5em; }
.shn-slide li { margin-block: 0.2em; }
.shn-stage .shn-scrolls, .shn-stage .shn-scrolls * { touch-action: auto; }
.shn-slide :is(p, li, dd) { overflow-wrap: break-word; }
.shn-slide a { overflow-wrap: anywhere; }
.shn-slide .katex-display > .katex { white-space: normal; }
@media (orientation: portrait) { .shn-slide.shn-note pre { white-space: pre-wrap; } }
.shn-slide :is(img, video) { max-height: 18em; object-fit: contain; }
.shn-slide p:has(> .shn-item:only-child img) { text-align: center; }
.shn-slide .shn-code > .shn-button { display: none; }
.shn-slides > nav { display: grid; grid-template-columns: 1fr auto 4.5em auto 1fr; align-items: center; justify-items: start; padding: 4px 8px 8px; color: var(--muted); font-size: 0.88em; font-variant-numeric: tabular-nums; }
.shn-slides output { justify-self: center; direction: ltr; }
`;
