<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Map</title>
    <style>
      html,
      body,
      main {
        height: 100%;
        margin: 0;
      }
      button {
        position: absolute;
        display: grid;
        place-items: center;
        width: 48px;
        height: 48px;
        margin: -24px;
        padding: 0;
        border: 0;
        background: none;
        cursor: pointer;
        font:
          700 13px system-ui,
          sans-serif;
      }
      button:disabled {
        pointer-events: none;
      }
      button > * {
        grid-area: 1 / 1;
      }
      small {
        position: absolute;
        top: 42px;
        padding: 1px 6px;
        border-radius: 6px;
        font-size: 11px;
      }
    </style>
  </head>
  <body>
    <main></main>
  </body>
</html>
