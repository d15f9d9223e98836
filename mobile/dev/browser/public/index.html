<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Calorie Balance</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="phone">
      <div id="root"></div>
      <div id="status-bar" aria-hidden="true"></div>
      <div id="home-indicator" aria-hidden="true"></div>
    </main>
    <nav id="scenarios" aria-label="Scenarios"></nav>
  </body>
</html>
