// Each browser also claims to be those below it, and each system likewise, so the first match counts.
const BROWSERS = {
  Edge: /Edg(A|iOS)?\//,
  Opera: /OP[RT]\//,
  'Samsung Internet': /SamsungBrowser\//,
  Firefox: /Firefox\/|FxiOS\//,
  Chrome: /Chrome\/|CriOS\//,
  Safari: /Safari\//,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

const firstIn = (names: Record<string, RegExp>, userAgent: string) =>
  Object.keys(names).find((name) => names[name]?.test(userAgent));

/** As in `Firefox (Linux)`. The server keeps it for all of the user's devices, so it is in no language. */
export function nameBrowser(from: { userAgent: string; maxTouchPoints: number }): string {
  const browser = firstIn(BROWSERS, from.userAgent) ?? 'Web browser';
  const system = firstIn(SYSTEMS, from.userAgent);
  // An iPad passes itself off as a Mac.
  if (system === 'macOS' && from.maxTouchPoints > 1) return `${browser} (iPad)`;
  return system ? `${browser} (${system})` : browser;
}
