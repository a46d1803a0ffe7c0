<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1A202C" />
    <title>Athlete Monitor</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./print.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Athlete Monitor needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
