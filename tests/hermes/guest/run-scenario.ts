import { SCENARIOS } from '../scenarios';
import type { Bridge } from './bridge';
import { withNativeIntl } from './intl';
import { parseValue, printValue } from './tape';
import { World } from './world';

/** Gives the result as plain data. */
export function runScenario(name: string, bridge: Bridge): Promise<unknown> {
  return withNativeIntl(bridge, async () => {
    const scenario = SCENARIOS[name as keyof typeof SCENARIOS];
    return parseValue(printValue(await scenario(new World(bridge))));
  });
}
