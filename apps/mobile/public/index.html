<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta
      name="description"
      content="A speedcube timer run by voice, with CFOP splits and a course from a first solve to sub-20."
    />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <title>Voice Cube Timer</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* Only a slow first visit lasts long enough to show this. */
      #loading {
        margin: auto;
        font:
          16px/24px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: center;
        animation: appear 0s 0.3s backwards;
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
          color: #fff;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Voice Cube Timer needs JavaScript.</noscript>
    <div id="root">
      <p id="loading"><b>Voice Cube Timer</b><br />Loading…</p>
    </div>
  </body>
</html>
