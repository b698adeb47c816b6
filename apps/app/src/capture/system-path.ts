let shares = 0;

/** The share sheet opens the app at an address of its own. Each share gets a screen afresh. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^\w+:\/\/expo-sharing\b/.test(path) ? `/capture?share=${++shares}` : path;
}
