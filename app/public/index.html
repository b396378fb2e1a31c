<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Local Job Map</title>
    <meta name="description" content="Local jobs on a map, with pay and travel time." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1116" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="/fonts/overpass-400.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="preload" href="/fonts/overpass-800.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face { font-family: Overpass; font-weight: 400; font-display: swap; src: url("/fonts/overpass-400.woff2"); }
      @font-face { font-family: Overpass; font-weight: 800; font-display: swap; src: url("/fonts/overpass-800.woff2"); }
      :root { --ground: #ffffff; --ink: #11151c; --accent: #0b4fd9; }
      @media (prefers-color-scheme: dark) { :root { --ground: #0e1116; --ink: #f3f5f8; --accent: #82adff; } }
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; overscroll-behavior: none; background: var(--ground); color: var(--ink); font-family: Overpass, system-ui, sans-serif; }
      #root { display: flex; }
      :where(:focus-visible) { outline: 3px solid var(--accent); outline-offset: 2px; }
      /* Fields draw their own ring, and what only a script can focus needs none. */
      input, textarea, [tabindex="-1"] { outline: none; }
      /* A browser's autofill tint would cover only part of a field. */
      input:autofill { background-clip: text; -webkit-text-fill-color: var(--ink); }
      .starting { margin: auto; text-align: center; }
      .starting h1 { margin: 16px 0; font-size: 24px; font-weight: 800; }
    </style>
  </head>
  <body>
    <div id="root">
      <main class="starting">
        <img src="/icon.svg" alt="" width="72" height="72" />
        <h1>Local Job Map</h1>
        <noscript>
          <p>Turn on JavaScript to see jobs near you.</p>
          <p lang="es">Activa JavaScript para ver empleos cerca de ti.</p>
        </noscript>
      </main>
    </div>
  </body>
</html>
