// Under Jest a worklet is an ordinary function, which can call anything. On a phone it is rebuilt on
// the UI thread from its source and a copy of its closure, and crashes if it calls what is no worklet.
import { isSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { runInThisContext } from 'node:vm';

type Callable = (...args: unknown[]) => unknown;

interface Worklet extends Callable {
  __closure: object;
  __initData: { code: string; location: string };
}

/** Functions that stay on the JS thread, by what the UI thread holds in their place. */
const remote = new WeakMap<Callable, Callable>();

function copyFunction(original: Callable | Worklet): Callable {
  if (original === scheduleOnRN)
    return (action, ...args) =>
      scheduleOnRN(remote.get(action as Callable) ?? (action as Callable), ...args);
  if (!('__initData' in original)) {
    const handle = () => {
      throw new Error(`Tried to call "${original.name}", which is no worklet, on the UI thread`);
    };
    remote.set(handle, original);
    return handle;
  }
  const { code, location } = original.__initData;
  if (location.includes('node_modules')) return original;
  const rebuilt = runInThisContext(`(${code})`) as Callable;
  return rebuilt.bind({ __closure: onUiThread(original.__closure) });
}

/** A value as the UI thread gets it. */
export function onUiThread<Value>(value: Value): Value {
  if (typeof value === 'function') return copyFunction(value as Callable) as Value;
  if (typeof value !== 'object' || value === null || isSharedValue(value)) return value;
  if (Array.isArray(value)) return value.map(onUiThread) as Value;
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, onUiThread(part)]),
  ) as Value;
}
