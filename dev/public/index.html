<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='-32 -34 64 64' style='background:%23261E14' fill='none' stroke-width='5' stroke-linejoin='round'%3E%3Cpath d='M-5-24h10l12 44h-34z' stroke='%23F5EFE3'/%3E%3Cpath d='M0 11L19-20' stroke='%23DDAE5C'/%3E%3C/svg%3E"
    />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#e2d8c4, #000);
      }
      #root {
        display: flex;
      }
      .other-tab {
        margin: auto;
        padding: 24px;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        text-align: center;
      }
      /* On a desktop, the app is a column as wide as a phone. */
      @media (pointer: fine) and (min-width: 900px) and (min-height: 560px) {
        #root {
          max-width: 430px;
          margin: auto;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
