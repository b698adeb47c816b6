import { phone } from './phone';

type State = { isConnected: boolean };

export const NetworkStateType = { CELLULAR: 'CELLULAR' };

export const getNetworkStateAsync = (): Promise<State> =>
  Promise.resolve({ isConnected: phone.isConnected });

export function addNetworkStateListener(listener: (state: State) => void): { remove(): void } {
  phone.networkListeners.add(listener);
  return { remove: () => phone.networkListeners.delete(listener) };
}
