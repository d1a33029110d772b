// Reads a round's or an invitation's QR code. Code entry stays below, whatever the camera does.
import { CameraView } from 'expo-camera';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { ErrorText, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useQrCamera } from '@/lib/camera/useQrCamera';
import { linkInUrl, pathOf } from '@/lib/links/joinLink';
import { radius, space, themedStyles } from '@/lib/theme';
import { CameraOff } from './CameraOff';
import { CodeEntry } from './CodeEntry';

const QR_ONLY = { barcodeTypes: ['qr' as const] };

export function ScanQr(): ReactElement {
  const styles = useStyles();
  const access = useQrCamera();
  const focused = useIsFocused();
  const [broken, setBroken] = useState(false);
  const [sawOther, setSawOther] = useState(false);
  // The camera reports the same code many times a second.
  const leaving = useRef(false);

  function onScanned({ data }: { data: string }): void {
    const link = linkInUrl(data);
    if (!link) return setSawOther(true);
    if (leaving.current) return;
    leaving.current = true;
    router.replace(pathOf(link));
  }

  return (
    <Screen title="Scan QR">
      {access === 'denied' || broken ? (
        <CameraOff />
      ) : (
        <View style={styles.scanner}>
          <View style={styles.window}>
            {access === 'granted' && focused ? (
              <CameraView
                testID="qr-camera"
                style={StyleSheet.absoluteFill}
                facing="back"
                barcodeScannerSettings={QR_ONLY}
                onBarcodeScanned={onScanned}
                onMountError={() => setBroken(true)}
              />
            ) : (
              <Loading label="Starting the camera" />
            )}
            <View style={styles.target} />
          </View>
          {sawOther ? (
            <ErrorText>
              That QR code is not a Carryover round. Scan the one in the organizer’s lobby.
            </ErrorText>
          ) : (
            <Text variant="detail">Point at the QR code on the organizer’s phone.</Text>
          )}
        </View>
      )}
      <CodeEntry label="Or type the code" />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  scanner: { alignItems: 'center', gap: space.md },
  window: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  target: {
    position: 'absolute',
    inset: '12%',
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
