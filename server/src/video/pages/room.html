<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="robots" content="noindex" />
    <title>Your video visit</title>
    <link rel="icon" href="/call/brand/icon.svg" />
    <link rel="stylesheet" href="/call/page.css" />
    <link rel="stylesheet" href="/call/stage.css" />
    <script type="module" src="/call/page.js"></script>
  </head>
  <body>
    <main class="card">
      <p class="brand"><img src="/call/brand/icon.svg" alt="" />Chicory</p>

      <div class="words" role="status">
        <h1 id="title" tabindex="-1">Your video visit</h1>
        <p id="message">
          This page needs JavaScript and an up-to-date browser.
        </p>
      </div>

      <section id="stage" class="stage" aria-label="Video" hidden>
        <video
          id="remote"
          class="remote"
          aria-label="Your practitioner"
          autoplay
          playsinline
          hidden
        ></video>
        <p id="plate" class="plate" hidden>
          <span id="timer" role="timer"></span>
          <span id="remote-muted">Your practitioner is muted</span>
        </p>
        <div class="self">
          <video
            id="self"
            aria-label="Your own picture"
            autoplay
            muted
            playsinline
          ></video>
          <p id="camera-off">Your camera is off</p>
        </div>
        <div class="controls">
          <button
            id="microphone"
            class="round"
            role="switch"
            aria-label="Microphone"
          >
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <rect x="9" y="3" width="6" height="11" rx="3" />
              <path d="M5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21" />
              <path class="slash" d="M4 3l16 18" />
            </svg>
          </button>
          <button id="camera" class="round" role="switch" aria-label="Camera">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <rect x="3" y="6.5" width="12.5" height="11" rx="2.5" />
              <path d="M15.5 10.5L21 7.5v9l-5.5-3" />
              <path class="slash" d="M3 3l16 18" />
            </svg>
          </button>
          <button id="leave" class="round danger" aria-label="Leave the visit">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path
                class="solid"
                d="M2.5 12.5c5-4.6 14-4.6 19 0l-2 2.5-3-1.5v-2.2c-3-1-6-1-9 0v2.2l-3 1.5z"
              />
            </svg>
          </button>
        </div>
      </section>

      <p id="level-row" class="level" hidden>
        <label for="level">Microphone level</label>
        <meter id="level" value="0"></meter>
      </p>

      <button id="action" class="main" type="button" hidden></button>
      <p id="privacy" class="note" hidden>
        Nobody can see or hear you until your practitioner lets you in.
      </p>
    </main>
  </body>
</html>
