import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BridgeCheck } from '../editor/BridgeCheck';
import { CHECK_NAMES, type CheckName, type Surroundings } from './checks';
import { runCheck, type Results } from './run-check';

interface Checks {
  results: Results;
  isRunning: boolean;
  /** Only one run may be under way. */
  run: (names?: CheckName[]) => Promise<void>;
  /** Draws nothing, but must be on the screen for the editor to be checked. */
  stage: ReactNode;
}

/** Runs the checks one after another, for as long as the screen is open. */
export function useChecks(): Checks {
  const { t } = useTranslation();
  const [results, setResults] = useState<Results>({});
  const [stage, setStage] = useState<ReactNode>(null);
  /** Of the check that is running. */
  const current = useRef<AbortController>(null);
  useEffect(
    () => () => {
      current.current?.abort();
      current.current = null;
    },
    [],
  );

  const around: Surroundings = {
    notificationLabels: { kind: t('reminders.one'), title: t('check.notification') },
    tryEditor: () =>
      new Promise((resolve, reject) =>
        setStage(<BridgeCheck onResult={(failure) => (failure ? reject(failure) : resolve())} />),
      ),
  };

  async function run(names = CHECK_NAMES) {
    if (names === CHECK_NAMES) setResults({});
    for (const name of names) {
      const controller = (current.current = new AbortController());
      setResults((known) => ({ ...known, [name]: { state: 'running' } }));
      const result = await runCheck(name, controller, around);
      const hasLeft = current.current !== controller;
      if (hasLeft) return;
      setStage(null);
      setResults((known) => ({ ...known, [name]: result }));
    }
    current.current = null;
  }

  const isRunning = Object.values(results).some(({ state }) => state === 'running');
  return { results, isRunning, run, stage };
}
