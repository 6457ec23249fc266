<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <style>
      /* The colours are page, primary, border and accent from src/theme/tokens.ts. */
      :root {
        --page: #f7f9fc;
        --ink: #173a66;
        --track: #d7e1ef;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0c1420;
          --ink: #a3c6f5;
          --track: #2a3b55;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      :has(> [data-row]) {
        reading-flow: source-order;
      }

      #splash {
        position: fixed;
        inset: 0;
        display: none;
        place-content: center;
        place-items: center;
        gap: 24px;
        padding: 20px;
        background: var(--page);
        color: var(--ink);
        font:
          15px system-ui,
          sans-serif;
        text-align: center;
      }
      /* It stays until the app shows a screen, or says why it cannot. */
      #root:not(:has(main, [role="alert"])) + #splash {
        display: grid;
      }
      #splash::after {
        content: "";
        width: 96px;
        height: 4px;
        border-radius: 2px;
        background: linear-gradient(#d9b23c 0 0) 0 / 40% no-repeat var(--track);
      }
      @media (prefers-reduced-motion: no-preference) {
        #splash::after {
          animation: travel 0.8s ease-in-out infinite alternate;
        }
      }
      @keyframes travel {
        to {
          background-position: 100%;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/icons/192.png" width="96" height="96" alt="Waytally" />
      <noscript>
        Waytally needs JavaScript.<br />
        <span lang="zh">Waytally 需要启用 JavaScript。</span><br />
        <span lang="es">Waytally necesita JavaScript.</span>
      </noscript>
    </div>
  </body>
</html>
