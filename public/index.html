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
      /* Shown until the app, or a route's chunk, has loaded. The delay keeps a fast load from flashing. */
      #root:empty::after,
      .route-container:empty::after {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 3px solid #27272a;
        border-top-color: #a1a1aa;
        border-radius: 50%;
        animation:
          fade-in 0.2s 0.4s backwards,
          rotate 0.9s linear infinite;
      }
      @media (prefers-reduced-motion: reduce) {
        #root:empty::after,
        .route-container:empty::after {
          animation-name: fade-in;
        }
      }
      @keyframes fade-in {
        from {
          opacity: 0;
        }
      }
      @keyframes rotate {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Shoal needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
