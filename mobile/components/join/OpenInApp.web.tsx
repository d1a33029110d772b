// For someone who has the app, when the system gave the link to the browser.
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { type JoinLink, pathOf } from '@/lib/links/joinLink';

export function OpenInApp({ link }: { link: JoinLink }): ReactElement | null {
  const open = (): void => location.assign(`carryover://${pathOf(link)}`);
  return <Button variant="tinted" compact title="Open in the app" onPress={open} />;
}
