// A QR code, black on white in either theme, as cameras read that best.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius } from '@/lib/theme';

export interface QrPicture {
  toDataURL(receive: (pngBase64: string) => void): void;
}

interface QrPlateProps {
  url: string;
  size: number;
  label: string;
  onPicture?: (picture: QrPicture | null) => void;
}

export function QrPlate({ url, size, label, onPicture }: QrPlateProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.plate}>
      <QRCode value={url} size={size} quietZone={size / 8} getRef={onPicture} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card },
});
