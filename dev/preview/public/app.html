<!doctype html>
<!-- lang selects the Japanese forms of CJK glyphs. -->
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <title>Meguri</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/main.bundle?platform=web&dev=true"></script>
  </body>
</html>
