import type { EditorLabels } from '../contract';
import { iconButton, setFace } from '../ui/controls';
import { element } from '../ui/element';

const CONFIRMATION_MS = 1500;

export function addCopyButton(code: HTMLElement, labels: EditorLabels): void {
  const button = iconButton('copy', labels.copy, () => {
    void navigator.clipboard.writeText(code.textContent).then(() => {
      setFace(button, 'check', labels.copied);
      setTimeout(() => setFace(button, 'copy', labels.copy), CONFIRMATION_MS);
    });
  });
  const frame = element('div', { class: 'shn-code' });
  code.replaceWith(frame);
  frame.append(code, button);
}
