// expo-sharing takes only files, so text goes through React Native's own share sheet.
import { Share } from 'react-native';
import type { ShareResult } from './types';

export async function shareText(message: string): Promise<ShareResult> {
  const { action } = await Share.share({ message });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
