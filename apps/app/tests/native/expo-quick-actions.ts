import { DeviceEventEmitter } from 'react-native';
import { phone } from './phone';

export const initial = undefined;

export function setItems(items: typeof phone.shortcuts): Promise<void> {
  phone.shortcuts = items;
  return Promise.resolve();
}

export const addListener = (listener: () => void): { remove(): void } =>
  DeviceEventEmitter.addListener('shortcut', listener);
