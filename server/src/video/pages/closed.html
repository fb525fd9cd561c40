<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>This link is no longer active</title>
    <link rel="icon" href="/call/brand/icon.svg" />
    <link rel="stylesheet" href="/call/page.css" />
  </head>
  <body>
    <main class="card">
      <p class="brand"><img src="/call/brand/icon.svg" alt="" />Chicory</p>
      <div class="words">
        <h1>This link is no longer active</h1>
        <p>
          The visit may have ended, or the link may have expired. If you are
          expecting a visit, ask your practice for a new link.
        </p>
      </div>
    </main>
  </body>
</html>
