<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wine Beer Guide</title>
    <link rel="icon" href="../src/assets/icon-classic.png" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/main.js"></script>
  </body>
</html>
