// A link's page comes without the code that other screens share, so each of them waits for it here.

/** How Metro fetches a screen's script. Expo's version fetches each one once. */
const metro = globalThis as unknown as { __loadBundleAsync(path: string): Promise<unknown> };

const later = document.querySelector('meta[name="later-script"]')?.getAttribute('content');

if (later) {
  const load = metro.__loadBundleAsync;
  // In this order: Metro runs a screen that it finds loaded, and never recovers if its imports are not.
  metro.__loadBundleAsync = (path) => load(later).then(() => load(path));
}

export {};
