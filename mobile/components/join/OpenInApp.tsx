// The phone app has nowhere else to open a link.
import type { ReactElement } from 'react';
import type { JoinLink } from '@/lib/links/joinLink';

export const OpenInApp = (_props: { link: JoinLink }): ReactElement | null => null;
