<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kingpost</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #121110;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither of these. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* Expo's reload badge would cover the tab bar. */
      .__expo_fast_refresh {
        display: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const isProduction = new URLSearchParams(location.search).get('build') === 'production';
      const script = document.createElement('script');
      script.src = `/dev/preview.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}&lazy=true`;
      document.body.append(script);
    </script>
  </body>
</html>
