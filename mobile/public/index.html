<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        background: #fdfaf6;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f0e11;
        }
      }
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
      input[type='date'] {
        text-align: start;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p lang="fr">Activez JavaScript pour utiliser Gift Discovery.</p>
      <p lang="nl">Schakel JavaScript in om Gift Discovery te gebruiken.</p>
      <p lang="en">Turn on JavaScript to use Gift Discovery.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
