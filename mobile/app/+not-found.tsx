// Any path that names no screen.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Page not found" back={false}>
      <Empty title="Lost ball" message="This link leads nowhere. If it was for a round, join with its code.">
        <Button title="Go Home" onPress={() => router.dismissTo('/')} />
        <Button variant="link" title="Join with a code" onPress={() => router.replace('/join')} />
      </Empty>
    </Screen>
  );
}
