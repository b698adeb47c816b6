<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1c1b1a" media="(prefers-color-scheme: dark)" />
    <title>Self Hosted Notes</title>
    <link rel="icon" href="icon.svg" />
    <link rel="apple-touch-icon" href="icon.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        color-scheme: inherit;
      }
      html {
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      /* For a first visit on a slow line. A quick start is over before it shows. */
      #root:empty {
        background: url(icon.svg) center / 64px no-repeat;
        animation: appear 300ms 500ms backwards;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
      /* A covered screen keeps its layout. A list whose rows had no height would draw them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* Fields show their focus themselves, and grow with their text. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition-duration: 1ms !important;
          scroll-behavior: auto !important;
        }
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Self Hosted Notes needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
