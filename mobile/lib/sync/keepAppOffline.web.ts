// Fetches the screens that have not been visited, so that they open with no signal.
// Plain HTTP allows no service worker. There the browser's own cache keeps them, though a reload needs signal.

/** The screen that is opening has the connection to itself for this long. */
const HEAD_START_MS = 300;
const AT_ONCE = 4;

let fetching = false;

async function fillBrowserCache(): Promise<void> {
  const files: string[] = await (await fetch('/offline.json')).json();
  const fetchRest = async (): Promise<void> => {
    for (let file = files.shift(); file; file = files.shift())
      await (await fetch(file, { priority: 'low' })).blob();
  };
  await Promise.all(Array.from({ length: AT_ONCE }, fetchRest));
}

async function fetchApp(): Promise<void> {
  const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : null;
  if (!workers?.controller) await fillBrowserCache();
  await workers?.register('/sw.js');
}

/** Once it has worked, calling it again does nothing. */
export function keepAppOffline(): void {
  if (fetching || __DEV__) return;
  fetching = true;
  setTimeout(() => fetchApp().catch(() => (fetching = false)), HEAD_START_MS);
}
