<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hadir</title>
    <link rel="icon" href="../assets/logo.svg" />
    <link rel="stylesheet" href="../browser/page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="../assets/logo.svg" alt="" width="100" /></div>
  </body>
</html>
