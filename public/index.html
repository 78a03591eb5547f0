<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Book San Diego surf instructors, photographers, videographers and coaches."
    />
    <title>Lineup</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* The page colours of constants/theme.ts, for the moment before the app draws. */
        background: light-dark(#f8f8f8, #000000);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The navigator takes a covered screen out of the layout, which loses its list's place. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Lineup needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
