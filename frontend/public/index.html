<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0E0E0E" />
    <meta name="color-scheme" content="dark" />
    <link rel="manifest" href="/manifest.json" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0e0e0e;
      }
      body {
        overflow: hidden;
        color: #fff;
      }
      #root {
        display: flex;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation-duration: 0s !important;
        }
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #3a3a3a transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Outdoor Workout Station needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
