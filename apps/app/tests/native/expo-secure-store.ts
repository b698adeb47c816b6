import { phone } from './phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key ${key}`);
  return key;
}

export const getItemAsync = (key: string): Promise<string | null> =>
  Promise.resolve(phone.keychain.get(checked(key)) ?? null);
export const setItemAsync = (key: string, value: string): Promise<void> =>
  Promise.resolve(void phone.keychain.set(checked(key), value));
export const deleteItemAsync = (key: string): Promise<void> =>
  Promise.resolve(void phone.keychain.delete(checked(key)));
