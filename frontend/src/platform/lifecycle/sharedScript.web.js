/** Loads what the app's later parts share, which scripts/build-web.js has taken out of the page's start. */
export async function loadSharedScript() {
  if (!__DEV__)
    await globalThis.__loadBundleAsync(document.querySelector('meta[name=shared-script]').content);
}
