// Left alone, expo-camera would fetch its QR decoder from a CDN. This points it at our own copy.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
