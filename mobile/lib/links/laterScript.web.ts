// A link's page comes without the code that other screens share, so each of them waits for it here.

/** How Metro fetches a screen's script. Expo's version fetches each one once. */
const metro = globalThis as unknown as { __loadBundleAsync(path: string): Promise<unknown> };

const later = document.querySelector('meta[name="later-script"]')?.getAttribute('content');

const load = metro.__loadBundleAsync;

if (later) {
  // In this order: Metro runs a screen that it finds loaded, and never recovers if its imports are not.
  metro.__loadBundleAsync = (path) => load(later).then(() => load(path));
}

/** Uses the time that a guest spends finding their name. If it fails, the next screen asks again. */
export function fetchLaterScript(): void {
  if (later) load(later).catch(() => undefined);
}
