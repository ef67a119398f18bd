<!doctype html>
<html lang="en" style="background: #111111; color-scheme: dark">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Spoorlight</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
