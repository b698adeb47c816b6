import { phone } from './phone';

const hide = (isHidden: boolean) => (): Promise<boolean> =>
  Promise.resolve((phone.isHiddenFromSwitcher = isHidden));

export const preventScreenCaptureAsync = hide(true);
export const allowScreenCaptureAsync = hide(false);

export const enableAppSwitcherProtectionAsync = preventScreenCaptureAsync;
export const disableAppSwitcherProtectionAsync = allowScreenCaptureAsync;
