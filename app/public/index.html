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
      /* At 400% zoom the bars would fill the window, so there they scroll with the rest. */
      @media screen and (max-height: 280px) {
        body {
          overflow-y: auto;
        }
        #root {
          height: 400px;
        }
      }
      /* Shown on a slow link, until the app has loaded. */
      #root:empty::before {
        content: 'Seberang';
        margin: auto;
        font: 800 1.5rem system-ui;
        color: GrayText;
      }
      /* The navigator takes a preloaded screen out of the layout, which would leave that work to
         the tap that opens it. It stays invisible, and so takes no taps. */
      [style='display: none;']:has(> [aria-hidden='true']) {
        display: flex !important;
      }
      [style='display: none;'] > [aria-hidden='true'] {
        visibility: hidden !important;
      }
      /* A field's whole box shows the focus, in place of the bare input. */
      input,
      textarea {
        outline: none;
        /* Its label and its error are scrolled into view with it. */
        scroll-margin-block: 2.5rem 3rem;
      }
      /* A screen's title takes the focus only to be read out, and for Tab to start from. */
      [role='heading'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Seberang needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
