<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app has drawn something. */
      #root:empty {
        background: #1864ab url("/icon-512.png") center / 224px no-repeat;
      }
      noscript p {
        margin: 1em;
        font: 1.125rem sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Please turn on JavaScript to use this app.</p>
      <p lang="zh-Hans">请开启 JavaScript 后再使用本应用。</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
