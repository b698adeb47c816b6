/** Whether an address leads only to the device that it is typed on. */
export const isLoopback = (url: string): boolean =>
  /^\s*https?:\/\/(localhost|127\.0\.0\.1|\[::1\])([:/]|$)/i.test(url);

export const leavesDeviceUnencrypted = (url: string): boolean =>
  /^\s*http:\/\/./i.test(url) && !isLoopback(url);
