// Writes link.html, the page behind /join/CODE and /invite/TOKEN, which loads only the code that it runs.
// Metro puts whatever two screens share into one file that every page waits for, so that file is split in two.
import { createHash } from 'node:crypto';
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import { root } from '../steps.js';

/** The router runs every layout as it starts, whichever screen opens. */
const LINK_ROUTE = /\/_layout\.tsx$|^\.\/(join|invite)\/\[/;

const SCRIPT_TAG = /<script src="([^"]+)" defer><\/script>/g;
const scriptTag = (path) => `<script src="${path}" defer></script>`;

/** Each module is `__d(factory, id, dependencies)`. Those listed under `paths` are loaded on demand. */
function modulesIn(script) {
  return script
    .split(/^(?=__d\()/m)
    .filter((code) => code.startsWith('__d('))
    .map((code) => {
      const ending = /\},(\d+),(\[[\d,nul]*\]|\{(?:"\d+":\w+,)*"paths":\{[^}]*\}\})\);$/m.exec(code);
      if (!ending) throw new Error(`Metro's output has changed shape: ${code.slice(-200)}`);
      const { paths = {}, ...ids } = JSON.parse(ending[2]);
      const needs = Object.values(ids).filter((id) => !(id in paths));
      return { id: Number(ending[1]), code: `${code.trimEnd()}\n`, ids, paths, needs };
    });
}

/** The router's table has a getter for each route file, which names the dependency that it loads. */
function linkRouteScripts(entry) {
  const { code, ids, paths } = entry.find((module) => module.code.includes('"./_layout.tsx":'));
  return [...code.matchAll(/"(\.\/[^"]+)":\{[^}]*\[(\d+)\],\w+\.paths\)/g)]
    .filter(([, route]) => LINK_ROUTE.test(route))
    .map(([, , place]) => paths[ids[place]]);
}

function neededBy(starts, shared) {
  const sharedById = new Map(shared.map((module) => [module.id, module]));
  const needed = new Set(starts);
  for (const { needs } of needed) {
    for (const id of needs) if (sharedById.has(id)) needed.add(sharedById.get(id));
  }
  return needed;
}

export function writeLinkPage(folder) {
  const read = (path) => readFileSync(join(folder, path), 'utf8');
  const page = read('index.html');
  const scripts = [...page.matchAll(SCRIPT_TAG)].map(([, path]) => path);
  const sharedPath = scripts.find((path) => path.includes('/__common-'));
  const entry = modulesIn(read(scripts.find((path) => path.includes('/entry-'))));
  const shared = modulesIn(read(sharedPath));
  const routeScripts = linkRouteScripts(entry);
  const needed = neededBy([...entry, ...routeScripts.map(read).flatMap(modulesIn)], shared);

  function writePart(name, modules) {
    const code = modules.map((module) => module.code).join('');
    const hash = createHash('md5').update(code).digest('hex');
    const path = posix.join(posix.dirname(sharedPath), `${name}-${hash}.js`);
    writeFileSync(join(folder, path), code);
    return path;
  }
  const first = writePart(
    'shared-first',
    shared.filter((module) => needed.has(module)),
  );
  const later = writePart(
    'shared-later',
    shared.filter((module) => !needed.has(module)),
  );
  rmSync(join(folder, sharedPath));

  const pageWith = (paths) => page.replace(scriptTag(sharedPath), paths.map(scriptTag).join(''));
  writeFileSync(join(folder, 'index.html'), pageWith([first, later]));
  // mobile/lib/links/laterScript.web.ts reads this.
  const note = `<meta name="later-script" content="${later}" />`;
  writeFileSync(
    join(folder, 'link.html'),
    pageWith([first, ...routeScripts]).replace('</head>', `${note}</head>`),
  );
  copyFileSync(join(root, 'mobile/assets/icon.png'), join(folder, 'link-preview.png'));
}
