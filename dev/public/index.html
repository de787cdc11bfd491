<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: #0f172a;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll bars take no room. */
      * {
        scrollbar-width: none;
      }
      /* A phone keeps a covered screen laid out. Collapsed, its lists would lose their place. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
