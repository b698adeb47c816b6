import { useAttempt } from '../actions/use-attempt';
import { useCore } from '../core/hooks';
import { useHandler } from '../ui/use-handler';

type ListSetting = 'collapsedNotebookIds' | 'pinnedNotebookIds' | 'foldedLines' | 'hiddenPlaces';

/** Adds a value to a setting that is a list, or takes it out. */
export function useToggleInSetting(): (name: ListSetting, value: string) => void {
  const { settings } = useCore();
  const { attemptAlways } = useAttempt();
  return useHandler((name: ListSetting, value: string) =>
    attemptAlways(async () => {
      const values = new Set((await settings.get())[name]);
      if (!values.delete(value)) values.add(value);
      await settings.update({ [name]: [...values] });
    }),
  );
}
