const POLICY = [
  "default-src 'none'",
  // The app's own bundle is served from `file:`. Attachments are shown, never run.
  "script-src 'self' file:",
  "style-src 'self' file: 'unsafe-inline'",
  "font-src 'self' file: data:",
  'img-src file: blob: data: https: http:',
  'media-src file: blob:',
  'connect-src file: blob: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

// Expo writes this page, and its own start-up scripts have run by now. From here on, before any
// note is shown, no inline or foreign script may run. Development loads its code from Metro.
if (!__DEV__) {
  const meta = document.createElement('meta');
  meta.httpEquiv = 'Content-Security-Policy';
  meta.content = POLICY;
  document.head.append(meta);
}

export {};
