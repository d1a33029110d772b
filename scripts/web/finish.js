// What the exported web app needs before it is served.
import { writeOfflineFiles } from './offline.js';
import { precompress } from './precompress.js';

export async function finishWebBuild(folder) {
  await writeOfflineFiles(folder);
  await precompress(folder);
}
