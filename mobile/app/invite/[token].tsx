// A personal link.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkPage } from '@/components/join/LinkPage';

export default function InviteRoute(): ReactElement {
  return <LinkPage link={{ inviteToken: useLocalSearchParams<{ token: string }>().token }} />;
}
