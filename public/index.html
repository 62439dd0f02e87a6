<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Shoal</title>
    <link
      rel="preload"
      href="/fonts/outfit-latin.29c227bdc6e27537b9b932a375a2d6e4.woff2"
      as="font"
      crossorigin
    />
    <link
      rel="preload"
      href="/fonts/source-sans-3-latin.9ef356ea553ac473c76cc863ff644c35.woff2"
      as="font"
      crossorigin
    />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #09090b;
        color: #fafafa;
        color-scheme: dark;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Shoal needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
