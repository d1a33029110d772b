// The root of every screen.
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Frame } from '@/components/shell/Frame';

export default function RootLayout(): ReactElement {
  return (
    <Frame>
      <Stack screenOptions={{ headerShown: false }} />
    </Frame>
  );
}
