<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Race Entry</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        line-break: strict;
      }
      #root {
        display: flex;
      }
      button:active:enabled {
        opacity: 0.6;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript を有効にしてください。 Please turn on JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
