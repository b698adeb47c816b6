import type { Keyboard } from './types';

const isApple = /Mac|iPhone|iPad/.test(navigator.userAgent);
const NAMES: Partial<Record<string, string>> = isApple
  ? { Mod: '⌘', Alt: '⌥', Shift: '⇧' }
  : { Mod: 'Ctrl' };

export const keyboard: Keyboard = {
  spell: (keys) =>
    keys
      .split('-')
      .map((key) => NAMES[key] ?? key.toUpperCase().charAt(0) + key.slice(1))
      .join(isApple ? '' : '+'),

  listen(handle) {
    const onKeyDown = (event: KeyboardEvent) => {
      // AltGr reports as Ctrl and Alt, and types a character.
      const isTyping = event.isComposing || (!isApple && event.getModifierState('AltGraph'));
      if (isTyping || !(isApple ? event.metaKey : event.ctrlKey)) return;
      // With Option held, or in a layout that is not Latin, only the key's place names it.
      const key = /^[ -~]$/.test(event.key) ? event.key : event.code.replace(/^Key/, '');
      const hasShift = event.shiftKey && /^[a-z]$/i.test(key);
      const keys = ['Mod', event.altKey && 'Alt', hasShift && 'Shift', key.toLowerCase()];
      if (!handle(keys.filter(Boolean).join('-'))) return;
      event.preventDefault();
      event.stopPropagation();
    };
    addEventListener('keydown', onKeyDown, true);
    return () => removeEventListener('keydown', onKeyDown, true);
  },
};
