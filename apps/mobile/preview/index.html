<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hadir</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="../assets/icon.svg" alt="" width="108" /></div>
  </body>
</html>
