<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Roundmate</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>

    <template id="desktop">
      <main class="desktop">
        <iframe class="phone" title="Roundmate" src="/?framed"></iframe>
        <button id="open-settings" class="settings-button">Permissions</button>
      </main>
    </template>

    <template id="system-bars">
      <div class="status-bar"></div>
      <div class="home-indicator"></div>
    </template>

    <dialog id="settings" class="settings" aria-label="System settings">
      <form method="dialog">
        <strong>Allow Roundmate to use</strong>
        <label><input type="checkbox" name="camera" /> Camera</label>
        <label><input type="checkbox" name="gallery" /> Gallery</label>
        <label><input type="checkbox" name="location" /> Location</label>
        <label><input type="checkbox" name="notifications" /> Notifications</label>
        <button class="settings-button">Done</button>
      </form>
    </dialog>

    <script type="module" src="./main.ts"></script>
  </body>
</html>
