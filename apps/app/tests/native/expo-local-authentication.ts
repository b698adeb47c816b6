import { phone } from './phone';

export const SecurityLevel = { NONE: 0, SECRET: 1 };

export const getEnrolledLevelAsync = (): Promise<number> =>
  Promise.resolve(Number(phone.passcode !== 'none'));
export const authenticateAsync = (): Promise<object> =>
  Promise.resolve({ success: phone.passcode === 'known' });
