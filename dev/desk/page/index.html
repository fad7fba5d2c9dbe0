<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Preboard dev desk</title>
    <link rel="icon" href="/brand/logo.svg" />
    <link rel="stylesheet" href="/desk.css" />
    <script type="module" src="/desk.js"></script>
  </head>
  <body>
    <header>
      <img src="/brand/logo.svg" alt="" width="36" height="36" />
      <h1>Dev desk</h1>
      <nav>
        <a id="app-link" href="/" target="_blank">Open the app</a>
        <a id="console-link" href="/" target="_blank">Open the console</a>
      </nav>
    </header>
    <main>
      <p id="error" role="alert" hidden></p>
      <section>
        <h2>Mail</h2>
        <ul
          id="mail"
          data-empty="No mail yet. Sign-in codes appear here as they are sent."
        ></ul>
      </section>
      <div class="column">
        <section>
          <h2>Test logins</h2>
          <p>Any address signs in to the app. These open the console:</p>
          <ul id="logins" data-empty="No staff yet."></ul>
        </section>
        <section>
          <h2>Server clock</h2>
          <p id="clock" class="value"></p>
          <form id="clock-form" class="controls">
            <label>
              Set to, in your time zone
              <input name="now" type="datetime-local" required />
            </label>
            <button>Set</button>
          </form>
          <div class="controls">
            <button data-advance-minutes="10">+10 minutes</button>
            <button data-advance-minutes="60">+1 hour</button>
            <button data-advance-minutes="1440">+1 day</button>
            <button id="reset-clock">Real time</button>
          </div>
        </section>
        <section>
          <h2>API faults</h2>
          <form id="faults-form" class="controls">
            <label>
              Delay in milliseconds
              <input name="delayMs" type="number" min="0" max="600000" />
            </label>
            <label class="checkbox">
              <input name="fail" type="checkbox" />
              Unreachable
            </label>
          </form>
        </section>
        <section>
          <h2>Payments</h2>
          <ul id="payments" data-empty="No payments yet."></ul>
        </section>
      </div>
    </main>
  </body>
</html>
