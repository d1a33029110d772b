// Hands a picture to the phone's share sheet, to be printed or posted in a group chat.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareImage(fileName: string, pngBase64: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(pngBase64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
