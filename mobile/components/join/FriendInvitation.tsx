// A personal link with no seat behind it: an account has been set up, and is waiting to be claimed.
import type { InvitePreviewReply } from '@carryover/core/protocol/joining';
import { PROBLEMS } from '@carryover/core/protocol/problem';
import { invitationHeading, invitePath } from '@carryover/core/round/invitation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { detour } from '@/lib/links/paths';
import { useUser } from '@/lib/session/useSession';
import { InvitationScreen } from './InvitationScreen';
import { OpenInApp } from './OpenInApp';

export function FriendInvitation({ token, invite }: InvitePreviewReply & { token: string }): ReactElement {
  const { name, invitedBy, roundFinished } = invite;
  const user = useUser();
  return (
    <InvitationScreen
      heading={invitationHeading(invitedBy)}
      foot={<OpenInApp link={{ inviteToken: token }} />}
    >
      <Text variant="heading" heading={2} center>
        {roundFinished ? PROBLEMS.roundFinished.message : `Welcome, ${name}`}
      </Text>
      <Text tone="secondary" center>
        {`Rounds that ${invitedBy} scores for you go into your stats once you have an account with the same phone number.`}
      </Text>
      {user ? (
        <>
          <Button
            title="Claim my rounds →"
            onPress={() => router.replace({ pathname: '/claim', params: { invite: token } })}
          />
          <Button variant="link" title="Not now" onPress={() => router.replace('/')} />
        </>
      ) : (
        <>
          <Button
            title="Sign up →"
            onPress={() => router.push(detour('/sign-up', { name, invite: token }))}
          />
          <Button
            variant="link"
            title="I already have an account"
            onPress={() => router.push(detour('/sign-in', { next: invitePath(token) }))}
          />
        </>
      )}
    </InvitationScreen>
  );
}
