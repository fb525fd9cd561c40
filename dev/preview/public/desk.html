<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chicory preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/desk.css" />
  </head>
  <body>
    <iframe
      title="Chicory on a phone"
      src="/"
      width="390"
      height="844"
    ></iframe>
    <aside>
      <h1>Chicory preview</h1>
      <p>
        These controls play the parts of the phone, the network and the clients.
      </p>
      <div id="controls"></div>
    </aside>
  </body>
</html>
