<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Decivino</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
  </head>
  <body>
    <noscript>
      <p>The Operator Console needs JavaScript.</p>
      <p lang="cs">Správa podniku potřebuje JavaScript.</p>
      <p lang="pl">Panel lokalu wymaga obsługi JavaScriptu.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
