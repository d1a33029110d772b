// Joining with a code that was read out on the tee.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CodeEntry } from './CodeEntry';

export function JoinByCode(): ReactElement {
  return (
    <Screen title="Join a round">
      <Text variant="title" heading={2}>
        What’s the code?
      </Text>
      <CodeEntry label="Join code" autoFocus />
      <Button variant="neutral" title="Scan QR instead" onPress={() => router.replace('/scan-qr')} />
    </Screen>
  );
}
