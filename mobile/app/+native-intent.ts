// Phones hand over a link in several spellings. Each is rewritten to one path before routing.
import { linkInUrl, pathOf } from '@/lib/links/joinLink';

export function redirectSystemPath({ path }: { path: string }): string {
  // A link inside a query, as in `/sign-up?next=/join/CODE`, is not where this one leads.
  const link = linkInUrl(path.split('?')[0]);
  return link ? pathOf(link) : path;
}
