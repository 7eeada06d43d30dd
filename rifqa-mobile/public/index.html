<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* Safari ignores user-scalable=no. touch-action is not inherited across scroll containers. */
      * {
        touch-action: pan-x pan-y;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج تطبيق رفقة إلى JavaScript. Rifqa needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
