// What the exported web app needs before it is served.
import { precompress } from './precompress.js';

export async function finishWebBuild(folder) {
  await precompress(folder);
}
