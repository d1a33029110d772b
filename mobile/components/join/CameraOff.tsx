// What to do about a camera that the phone will not let the app use.
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/States';

export function CameraOff(): ReactElement {
  return (
    <Empty title="The camera is off" message="Type the round’s code below, or allow the camera in Settings.">
      <Button variant="neutral" title="Open Settings" onPress={() => void Linking.openSettings()} />
    </Empty>
  );
}
