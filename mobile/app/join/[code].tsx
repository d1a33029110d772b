// A round's link or QR code.
import { parseJoinCode } from '@carryover/core/round/joinCode';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkPage } from '@/components/join/LinkPage';

export default function JoinRoute(): ReactElement {
  const code = parseJoinCode(useLocalSearchParams<{ code: string }>().code);
  return <LinkPage link={code === null ? null : { code }} />;
}
