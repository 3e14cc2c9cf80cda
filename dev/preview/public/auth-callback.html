<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Meguri</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script>
      // The preview's counterpart of the meguri:// deep link. The opener closes this window.
      opener.postMessage(location.href, location.origin);
    </script>
  </body>
</html>
