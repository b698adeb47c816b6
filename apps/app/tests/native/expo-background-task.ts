import { definedTasks } from './expo-task-manager';
import { phone } from './phone';

export const BackgroundTaskResult = { Success: 'success', Failed: 'failed' };

export function registerTaskAsync(name: string): Promise<void> {
  if (!definedTasks.has(name)) return Promise.reject(new Error(`Task '${name}' is not defined`));
  phone.backgroundTasks.add(name);
  return Promise.resolve();
}

export function unregisterTaskAsync(name: string): Promise<void> {
  phone.backgroundTasks.delete(name);
  return Promise.resolve();
}

/** What the system does when it sees fit. */
export const runBackgroundTasks = (): Promise<unknown[]> =>
  Promise.all([...phone.backgroundTasks].map(async (name) => definedTasks.get(name)?.()));
