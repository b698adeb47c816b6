import { nameBrowser } from '../src/platform/browser-name';

const WEBKIT = 'AppleWebKit/605.1.15 (KHTML, like Gecko)';
const CHROME = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';
const MAC = `(Macintosh; Intel Mac OS X 10_15_7) ${WEBKIT} Version/18.0 Safari/605.1.15`;

test.each([
  ['Firefox (Linux)', '(X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0', 0],
  ['Edge (Windows)', `(Windows NT 10.0; Win64; x64) ${CHROME} Edg/140.0.0.0`, 10],
  ['Chrome (Android)', `(Linux; Android 10; K) ${CHROME}`, 5],
  [
    'Chrome (iPhone)',
    `(iPhone; CPU iPhone OS 18_0 like Mac OS X) ${WEBKIT} CriOS/140.0 Safari/604.1`,
    5,
  ],
  ['Safari (macOS)', MAC, 0],
  ['Safari (iPad)', MAC, 5],
  ['Web browser', '', 0],
])('%s', (name, claims, maxTouchPoints) => {
  expect(nameBrowser({ userAgent: `Mozilla/5.0 ${claims}`, maxTouchPoints })).toBe(name);
});
