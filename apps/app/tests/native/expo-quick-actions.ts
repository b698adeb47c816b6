import { phone } from './phone';

// There is no `initial` or listener here: both miss a shortcut that starts the app.

export function setItems(items: typeof phone.shortcuts): Promise<void> {
  phone.shortcuts = items;
  return Promise.resolve();
}
