<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chicory</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scroll bars nor a ring inside a text box. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A phone's text box starts at one line and grows. */
      textarea {
        field-sizing: content;
      }
      /* A phone breaks a word that is too long for its row. */
      [dir='auto'] {
        min-width: 0;
      }
      #waiting {
        margin: auto;
        padding: 32px;
        color: #475569;
        font:
          15px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
    <script>
      if (window.innerWidth > 700) {
        location.replace('/desk.html');
      }
    </script>
  </head>
  <body>
    <div id="root">
      <p id="waiting">
        Bundling Chicory. The first time takes a minute or two.
      </p>
    </div>
  </body>
</html>
