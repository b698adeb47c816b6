import { phone } from './phone';

type State = { type: string };

export const NetworkStateType = { CELLULAR: 'CELLULAR', NONE: 'NONE' };

export const getNetworkStateAsync = (): Promise<State> =>
  Promise.resolve({ type: phone.isConnected ? 'WIFI' : 'NONE' });

export function addNetworkStateListener(listener: (state: State) => void): { remove(): void } {
  phone.networkListeners.add(listener);
  return { remove: () => phone.networkListeners.delete(listener) };
}
