<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Neeljyot dev desk</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="desk.css" />
  <main>
    <h1>Dev desk</h1>
    <p>It plays the carrier, the bank and the office. Click a number to copy it.</p>
    <section>
      <h2>Codes and messages</h2>
      <ul id="messages" data-empty="Ask for a code in the app, and it arrives here."></ul>
    </section>
    <section>
      <h2>Sample logins</h2>
      <ul id="logins"></ul>
    </section>
    <section>
      <h2>Waiting for the office</h2>
      <ul
        id="matters"
        data-empty="Service requests, complaints and new connections show here."
      ></ul>
    </section>
    <section>
      <h2>Accounts free to link</h2>
      <ul id="freeAccounts" data-empty="Every sample account is linked."></ul>
    </section>
    <p><a href="/gateway" target="_blank">Finish a payment that was left pending</a></p>
  </main>
  <script type="module" src="desk.js"></script>
</html>
