<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Earshot preview</title>
    <style>
      body {
        display: grid;
        min-height: 100vh;
        margin: 0;
        place-items: center;
        background: light-dark(#d7dde7, #252b3b);
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 44px;
      }
    </style>
  </head>
  <body>
    <iframe title="Earshot" allow="clipboard-write"></iframe>
    <script>
      document.querySelector('iframe').src = '/' + location.search;
    </script>
  </body>
</html>
