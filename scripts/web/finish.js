// What the exported web app needs before it is served.
import { writeLinkPage } from './linkPage.js';
import { writeOfflineFiles } from './offline.js';
import { precompress } from './precompress.js';

export async function finishWebBuild(folder) {
  writeLinkPage(folder);
  await writeOfflineFiles(folder);
  await precompress(folder);
}
