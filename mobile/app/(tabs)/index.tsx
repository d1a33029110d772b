// Home.
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function HomeRoute(): ReactElement {
  return <Screen title="Home" header="tab" />;
}
