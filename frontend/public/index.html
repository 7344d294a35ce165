<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#15803d" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple.png" />
    <script src="/app/start-failure.js" defer></script>
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        -webkit-text-size-adjust: 100%;
        -webkit-tap-highlight-color: transparent;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f9fafb;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* The header's place, until the app renders it. */
      #root:empty {
        border-top: calc(56px + env(safe-area-inset-top)) solid #15803d;
      }
      /* In the app's place if that never starts: after a while, or at an error (start-failure.js). */
      #failure {
        position: absolute;
        top: 120px;
        right: 0;
        left: 0;
        max-width: 320px;
        margin: auto;
        padding: 16px;
        font:
          1rem/1.4 system-ui,
          sans-serif;
        text-align: center;
        visibility: hidden;
        animation: reveal 0s 20s forwards !important;
      }
      #failure.revealed {
        visibility: visible;
      }
      @keyframes reveal {
        to {
          visibility: visible;
        }
      }
      #failure a {
        display: block;
        margin-top: 12px;
        padding: 12px;
        border: 1px solid #6b7280;
        border-radius: 12px;
        color: inherit;
        font-weight: 600;
        text-decoration: none;
      }
      #failure [data-text='reload'] {
        border-color: #15803d;
        background: #15803d;
        color: #fff;
      }
      #root:not(:empty) + #failure,
      #failure a:empty {
        display: none;
      }
      * {
        scrollbar-width: thin;
      }
      /* Inside the edge, where no card or list can clip it. */
      :focus-visible {
        outline-offset: -1px;
      }
      /* The screens of platform/navigation/navigators.web.jsx. A covered one keeps its place in its lists, and costs no layout. */
      .scenes {
        position: relative;
        z-index: 0;
        flex: 1;
      }
      .scene {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        contain: strict;
      }
      .scene[aria-hidden='true'] {
        content-visibility: hidden;
        z-index: -1;
      }
      @supports not (content-visibility: hidden) {
        .scene[aria-hidden='true'] {
          visibility: hidden;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111827;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        /* Not the body's own children: one of them reports new safe areas by its transition. */
        body > * * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tenant Housing needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="failure">
      <strong data-text="title">The app has run into a problem</strong>
      <p data-text="message">Check your connection, and reload.</p>
      <a data-text="reload" href="">Reload</a>
      <a data-text="dutyPhone"></a>
    </div>
  </body>
</html>
