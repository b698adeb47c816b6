import { textButton } from './controls';
import { element } from './element';

export interface MenuItem {
  label: string;
  /** Absent while the item has nothing to do. */
  run?: () => void;
  isDanger?: boolean;
}

export const MENU_STYLES = `
.shn-menu { position: absolute; z-index: 2; display: flex; flex-direction: column; box-sizing: border-box; width: max-content; min-width: 180px; max-width: calc(100% - 16px); max-height: calc(100% - 16px); padding: 4px; overflow-y: auto; border: 1px solid var(--line); border-radius: 10px; background: var(--page); box-shadow: 0 8px 24px rgb(0 0 0 / 0.14); font-size: 0.88em; }
.shn-menu > .shn-button { justify-content: start; border-radius: 7px; color: var(--text); font-weight: 400; text-align: start; }
.shn-menu > .shn-button.shn-danger { color: var(--danger); }
`;

const MARGIN = 8;

/** Below `button`, unless it lacks the room there and has more above. */
function place(menu: HTMLElement, button: HTMLElement, bounds: HTMLElement): void {
  const [own, outer] = [button.getBoundingClientRect(), bounds.getBoundingClientRect()];
  const [above, below] = [own.top - outer.top - MARGIN, outer.bottom - own.bottom - MARGIN];
  const isAbove = menu.offsetHeight > below && above > below;
  // Where neither side has the room, it covers the button.
  const top = isAbove ? own.top - menu.offsetHeight - MARGIN / 2 : own.bottom + MARGIN / 2;
  const within = (wanted: number, room: number) =>
    `${Math.max(MARGIN, Math.min(wanted, room - MARGIN))}px`;
  menu.style.top = within(top - outer.top, outer.height - menu.offsetHeight);
  menu.style.left = within(own.left - outer.left, outer.width - menu.offsetWidth);
}

/**
 * Opens a menu beside `button`, within `bounds`, which must be positioned, and answers with what
 * closes it. Only a key moves the focus into it, so a phone's keyboard stays up.
 */
function openMenu(button: HTMLElement, items: MenuItem[], bounds: HTMLElement): () => void {
  const listening = new AbortController();
  const rows = items.map(({ label, run, isDanger }) => {
    const row = textButton(label, () => {
      close();
      run?.();
    });
    row.classList.toggle('shn-danger', !!isDanger);
    return Object.assign(row, { role: 'menuitem', disabled: !run });
  });
  const menu = element('div', { class: 'shn-menu', role: 'menu' }, ...rows);
  const enabled = rows.filter(({ disabled }) => !disabled);

  function close(): void {
    if (menu.contains(document.activeElement)) button.focus();
    listening.abort();
    menu.remove();
    button.ariaExpanded = 'false';
  }

  const options = { capture: true, signal: listening.signal };
  document.addEventListener(
    'pointerdown',
    ({ target }) => {
      if (target instanceof Node && !menu.contains(target) && !button.contains(target)) close();
    },
    options,
  );
  document.addEventListener(
    'keydown',
    (event) => {
      const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
      const index = enabled.findIndex((row) => row === document.activeElement);
      if (step)
        enabled.at(index < 0 ? Math.min(0, step) : (index + step) % enabled.length)?.focus();
      else if (index < 0 || !['Enter', ' '].includes(event.key)) close();
      if (!step && event.key !== 'Escape') return;
      event.preventDefault();
      event.stopPropagation();
    },
    options,
  );

  menu.addEventListener('mousedown', (event) => event.preventDefault());
  bounds.append(menu);
  button.ariaExpanded = 'true';
  place(menu, button, bounds);
  if (document.activeElement === button) enabled[0]?.focus();
  return close;
}

/** Makes `button` open and close a menu, and answers with what closes it. */
export function attachMenu(
  button: HTMLElement,
  listItems: () => MenuItem[],
  bounds: HTMLElement,
): () => void {
  let close: (() => void) | undefined;
  Object.assign(button, { ariaHasPopup: 'menu', ariaExpanded: 'false' });
  button.addEventListener('click', () => {
    if (button.ariaExpanded === 'true') close?.();
    else close = openMenu(button, listItems(), bounds);
  });
  return () => close?.();
}
