<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kingpost preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #393734;
      }
      iframe {
        width: 390px;
        height: min(844px, 100dvh - 32px);
        border: 0;
        border-radius: 44px;
        background: #121110;
      }
    </style>
  </head>
  <body>
    <!-- The frame gives the app a window of a phone's size. A narrow window needs none. -->
    <script>
      const appUrl = `/app.html${location.search}`;
      if (window.innerWidth <= 500) {
        location.replace(appUrl);
      } else {
        document.body.append(
          Object.assign(document.createElement('iframe'), { title: 'Kingpost', src: appUrl }),
        );
      }
    </script>
  </body>
</html>
