<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Try Salusalo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <aside>
      <h1>Try Salusalo</h1>
      <button id="samples" class="main" disabled>
        Load samples and sign in
      </button>
      <p id="status" role="status">
        Or sign in on a phone with any address. Its code arrives in the mailbox
        below.
      </p>
      <nav>
        <a id="guest" target="_blank" hidden>Open a vote as a guest</a>
        <a href="sample-receipt.jpg" download>Download a sample receipt</a>
      </nav>
      <section>
        <h2>Clock</h2>
        <p><strong id="time"></strong> in Manila</p>
        <div class="row">
          <button data-hours="1">+1 hour</button>
          <button data-hours="3">+3 hours</button>
          <button data-hours="24">+1 day</button>
          <button id="to-outing">To the next outing</button>
        </div>
      </section>
      <section>
        <h2>Mailbox</h2>
        <div id="mails"></div>
      </section>
    </aside>
    <main id="phones"></main>

    <template id="phone">
      <form class="phone">
        <iframe allow="clipboard-read; clipboard-write"></iframe>
        <div class="row">
          <label><input type="checkbox" name="airplane" /> Airplane mode</label>
          <label
            ><input type="checkbox" name="faceMatches" checked /> Face ID
            matches</label
          >
        </div>
        <label>
          Location
          <select name="location">
            <option value="near">At the restaurant</option>
            <option value="far">Across town</option>
            <option value="denied">Permission denied</option>
          </select>
        </label>
        <div class="row">
          <button type="button" name="away">Away for 6 minutes</button>
          <button type="button" name="restart">Restart</button>
          <button type="button" name="open">Open a link</button>
        </div>
      </form>
    </template>

    <template id="mail">
      <details>
        <summary><strong></strong><small></small></summary>
        <p></p>
      </details>
    </template>
  </body>
</html>
