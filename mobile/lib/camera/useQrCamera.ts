// Asks for the camera, and asks again after a visit to Settings.
import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { prepareDecoder } from './prepareDecoder';

type CameraAccess = 'asking' | 'granted' | 'denied';

export function useQrCamera(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    Promise.all([Camera.requestCameraPermissionsAsync(), prepareDecoder()]).then(
      ([{ granted }]) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, []);

  useEffect(() => {
    if (access !== 'denied') return;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setAccess('granted');
    });
    return () => subscription.remove();
  }, [access]);

  return access;
}
