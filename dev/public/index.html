<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Surayomi</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a phone, only text that is marked as selectable can be selected. */
      body {
        user-select: none;
      }
      /* A phone sets text without hinting, and squeezes no drawing. */
      body,
      button,
      input,
      textarea {
        text-rendering: geometricPrecision;
      }
      svg {
        flex-shrink: 0;
      }
      /* The bundler turns Tailwind's placeholder grey into the colour of an empty input. */
      body :placeholder-shown {
        color: var(--ink) !important;
      }
      /* A phone does not draw the screens and tabs that are covered. Here they must stay mounted. */
      #root [aria-hidden='true'][style*='background-color'] {
        content-visibility: hidden;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      #notice,
      #desk {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        color-scheme: light dark;
      }
      #notice {
        padding: 32px;
        font: 16px/1.5 system-ui;
        text-align: center;
        color: light-dark(#5c5c62, #a8a8ae);
        background: light-dark(#fff, #161719);
      }
      #desk {
        background: light-dark(#ececef, #0b0b0c);
      }
      #desk iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 600px) {
        #desk iframe {
          width: 390px;
          height: min(844px, 100vh - 40px);
          border-radius: 28px;
          box-shadow: 0 0 0 8px light-dark(#1a1a1a, #3e4045);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="notice" role="status">Loading the preview…</div>
  </body>
</html>
