<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>Salusalo</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0b0f14;
      }
      body {
        overflow: hidden;
        color: #f8fafc;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Salusalo';
        margin: auto;
        color: #ff7a00;
        font-size: 32px;
        font-weight: 800;
        letter-spacing: -1px;
      }
      /* Shown only if the app's script never arrives. */
      #root:empty::after {
        content: 'Still loading. Check your connection, then reload this page.';
        position: absolute;
        inset: 58% 32px auto;
        color: #9ca3af;
        text-align: center;
        visibility: hidden;
        animation: reveal 0s 10s forwards;
      }
      @keyframes reveal {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Salusalo needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
