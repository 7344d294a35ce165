<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#15803d" />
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
      /* The header's place, until the app draws it. */
      #root:empty {
        border-top: 56px solid #15803d;
      }
      /* The plain elements of platform/elements.web.jsx. With :where(), any style of their own outranks these. */
      :where(.view, .text) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid black;
        background: none;
      }
      :where(.view) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
        z-index: 0;
      }
      :where(.button) {
        align-items: stretch;
        cursor: pointer;
        touch-action: manipulation;
      }
      :where(.button:disabled) {
        cursor: default;
      }
      :where(.text) {
        font-weight: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.line) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      :where(.lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: clip;
      }
      :where(.glyph) {
        font: 1em MaterialDesignIcons;
      }
      :where(.unselectable) {
        -webkit-user-select: none;
        user-select: none;
      }
      .page {
        flex: 1 1 auto;
        overflow: hidden auto;
      }
      * {
        scrollbar-width: thin;
      }
      /* Inside the edge, where no card or list can clip it. */
      :focus-visible {
        outline-offset: -1px;
      }
      /* The screens of platform/navigators.web.jsx. A covered one keeps its place in its lists, and costs no layout. */
      .scenes {
        flex: 1;
      }
      .scene {
        position: absolute;
        inset: 0;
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
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tenant Housing needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
