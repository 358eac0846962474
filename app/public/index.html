<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Staffroom</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      /* The app fills the window, and each screen scrolls by itself. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      [data-initials]::before {
        content: attr(data-initials);
      }
    </style>
  </head>
  <body>
    <noscript>Staffroom needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
