// Writes the list of files that the app needs with no signal, and the service worker that keeps them.
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

// The QR decoder is left out: it is large, and joining needs the server anyway.
const NEEDED = /^\/(_expo|assets)\/.*\.(js|css|ttf|png|svg)$/;

export async function writeOfflineFiles(folder) {
  const files = (await readdir(folder, { recursive: true }))
    .map((file) => `/${file.replaceAll(sep, '/')}`)
    .filter((path) => NEEDED.test(path))
    .sort();
  const page = await readFile(join(folder, 'index.html'));
  const release = createHash('sha1').update(page).update(files.join()).digest('hex');
  const worker = await readFile(join(import.meta.dirname, 'serviceWorker.js'), 'utf8');
  await writeFile(join(folder, 'offline.json'), JSON.stringify(files));
  await writeFile(
    join(folder, 'sw.js'),
    `const RELEASE = ${JSON.stringify({ id: release, files })};\n${worker}`,
  );
}
