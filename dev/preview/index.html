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
      <div class="status-bar" aria-hidden="true">
        <span>9:41</span>
        <svg width="46" height="14" viewBox="0 0 46 14" fill="none" stroke="currentColor">
          <g stroke-width="1.6" stroke-linecap="round">
            <path d="M1 4.6a10.6 10.6 0 0 1 14 0M3.6 7.6a6.7 6.7 0 0 1 8.8 0" />
            <path d="M6.1 10.4a2.9 2.9 0 0 1 3.8 0M8 12.8h.01M45 5.5v3" />
          </g>
          <rect x="22.5" y="1.5" width="20" height="11" rx="3.2" />
          <rect x="24.7" y="3.7" width="15.6" height="6.6" rx="1.3" fill="currentColor" />
        </svg>
      </div>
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
