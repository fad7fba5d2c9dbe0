<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <link rel="icon" href="../assets/brand/logo.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
    <title>Pay · Preboard</title>
  </head>
  <body>
    <header>
      <img src="../assets/brand/logo.svg" alt="" width="36" height="36" />
      <span class="brand">Preboard</span>
      <span id="amount"></span>
    </header>

    <main>
      <h1 id="title" tabindex="-1">Secure payment</h1>
      <p id="message" role="status">Loading…</p>
      <p id="error" role="alert"></p>

      <form id="card-form" hidden>
        <fieldset class="full-width">
          <legend>Card number</legend>
          <div id="card-number"></div>
          <p id="card-number-error" role="alert"></p>
        </fieldset>
        <fieldset>
          <legend>Expiration date</legend>
          <div id="card-expiry"></div>
          <p id="card-expiry-error" role="alert"></p>
        </fieldset>
        <fieldset>
          <legend>Security code</legend>
          <div id="card-cvv"></div>
          <p id="card-cvv-error" role="alert"></p>
        </fieldset>
        <button id="card-submit" class="primary full-width">Pay</button>
      </form>

      <div id="wallet-button"></div>
      <button id="return" type="button">Cancel</button>
    </main>

    <footer>
      Payments are processed by PayPal. Preboard never sees your card number.
    </footer>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
