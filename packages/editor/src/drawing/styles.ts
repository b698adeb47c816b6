import { PAPER_COLOUR } from './svg';

export const DRAWING_STYLES = `
.shn-drawing { display: flex; flex-direction: column; -webkit-user-select: none; user-select: none; }
.shn-drawing > header { display: flex; justify-content: space-between; padding: 4px 8px; }
.shn-drawing > header > :last-child { font-weight: 600; }
.shn-drawing > :is(header, footer) > div { display: flex; gap: 2px; }
.shn-drawing > footer { display: flex; flex-wrap: wrap; gap: 2px 24px; justify-content: center; padding: 8px; }
.shn-paper { flex: 1 1 0; width: 100%; min-height: 0; border-block: 1px solid var(--line); background: ${PAPER_COLOUR}; cursor: crosshair; touch-action: none; }
.shn-swatch { width: 22px; height: 22px; border-radius: 50%; box-shadow: 0 0 0 1.5px color-mix(in srgb, var(--text) 30%, transparent); }
.shn-nib { width: 22px; border-radius: 9px; background: currentColor; }
.shn-drawing > [role=alert] { position: absolute; inset: 64px 16px auto; margin: 0; padding: 10px 14px; border: 1px solid var(--line); border-radius: 10px; background: var(--page); color: var(--danger); }
.shn-drawing > dialog { max-width: 300px; padding: 20px 12px 8px; border: 1px solid var(--line); border-radius: 14px; background: var(--page); color: inherit; text-align: end; }
.shn-drawing > dialog::backdrop { background: rgb(0 0 0 / 0.35); }
.shn-drawing > dialog p { margin: 0 12px 12px; text-align: start; }
.shn-drawing > dialog > :last-child { color: var(--danger); }
`;
