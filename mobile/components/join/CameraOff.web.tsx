// A browser withholds the camera when told to, and always over plain HTTP.
import type { ReactElement } from 'react';
import { Empty } from '@/components/ui/States';

export function CameraOff(): ReactElement {
  return (
    <Empty
      title="The camera is off"
      message="Type the round’s code below, or point your phone’s own camera app at the QR code."
    />
  );
}
