<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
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
      }
      /* Shown on a slow link, until the app has loaded. */
      #root:empty::before {
        content: 'Seberang';
        margin: auto;
        font: 800 1.5rem system-ui;
        color: GrayText;
      }
      /* A screen that is not in front costs no style or layout work. */
      main[inert] {
        content-visibility: hidden;
      }
      /* A field's whole box shows the focus, in place of the bare input. */
      input,
      textarea {
        outline: none;
      }
      /* The date input lies unseen over its tile. */
      :has(> input[type='date']:focus) {
        outline: auto;
      }
    </style>
  </head>
  <body>
    <noscript>Seberang needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
