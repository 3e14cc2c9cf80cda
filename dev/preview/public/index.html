<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Meguri preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #2a2823;
      }
      /* Inside the frame, the window has the dimensions of a phone. */
      iframe {
        width: 100vw;
        height: 100dvh;
        border: 0;
      }
      @media (min-width: 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 48px);
          border: 8px solid #000;
          border-radius: 24px;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/app.html" title="Meguri"></iframe>
  </body>
</html>
