/** The content security policy of the web app and its workers: no inline or foreign script. */
export const WEB_APP_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self'",
  "manifest-src 'self'",
  // React Native for Web, CodeMirror and KaTeX all style through the DOM.
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self' data:",
  // The renderer holds remote images back until the reader asks for them.
  "img-src 'self' blob: data: https: http:",
  "media-src 'self' blob:",
  // The sync server's address is a setting, and need not be the one that serves the app.
  'connect-src * blob: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
