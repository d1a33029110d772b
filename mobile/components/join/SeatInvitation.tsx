// A personal link to a round. It seats its holder at once, then offers an account.
import type { InvitePreviewReply, JoinRequest } from '@carryover/core/protocol/joining';
import { invitationHeading, invitePath } from '@carryover/core/round/invitation';
import { namesakes } from '@carryover/core/round/namesakes';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Card';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { detour, roundPath } from '@/lib/links/paths';
import { useJoin } from '@/lib/links/useJoin';
import { useOnce } from '@/lib/links/useOnce';
import { useUser } from '@/lib/session/useSession';
import { InvitationScreen } from './InvitationScreen';
import { JoinFailure } from './JoinFailure';
import { Notice } from './Notice';

type Invite = InvitePreviewReply['invite'];

interface SeatInvitationProps {
  token: string;
  invite: Invite;
  seat: NonNullable<Invite['seat']>;
  unanswered?: JoinRequest;
}

export function SeatInvitation({ token, invite, seat, unanswered }: SeatInvitationProps): ReactElement {
  const { name, invitedBy } = invite;
  const { roundId, openSeats } = seat.preview;
  const user = useUser();
  const joining = useJoin(roundId, { inviteToken: token });
  const isOpen = unanswered !== undefined || openSeats.some(({ playerId }) => playerId === seat.playerId);
  // A forwarded link must not slip someone else's account into this player's bets.
  const isTheirs = user === null || namesakes([invite], user.name).length > 0;
  useOnce(isOpen && isTheirs, () => joining.mutate({}));

  function body(): ReactElement {
    if (joining.isSuccess) {
      const destination = roundPath(roundId, joining.data.round.status);
      if (user) return <Redirect href={destination} />;
      const signUp = detour('/sign-up', { next: roundPath(roundId), name, invite: token });
      return (
        <>
          <Row
            edge="accent"
            title={name}
            detail="This seat is yours."
            left={<Avatar name={name} />}
            right={<Badge title="You’re in" tone="win" />}
          />
          <Button title="Go to the round →" onPress={() => router.replace(destination)} />
          <Button variant="tinted" title="Sign up to keep your stats" onPress={() => router.push(signUp)} />
          <Text variant="detail" center>
            You can play this round without an account.
          </Text>
        </>
      );
    }
    if (!isOpen) {
      return (
        <>
          <Notice
            title={`${name}’s seat is taken`}
            message={`If that was you on another phone, ask ${invitedBy} or anyone in your group to free the seat.`}
          />
          <Button variant="neutral" title="Check again" onPress={joining.lookAgain} />
          {!user && (
            <Button
              variant="link"
              title="I have an account: sign in"
              onPress={() => router.push(detour('/sign-in', { next: invitePath(token) }))}
            />
          )}
        </>
      );
    }
    if (joining.isError) return <JoinFailure joining={joining} />;
    if (isTheirs || joining.isPending) return <Loading label="Taking your seat" />;
    return (
      <>
        <Notice title={`This link is for ${name}`} message={`You are signed in as ${user?.name}.`} />
        <Button title={`I’m ${name}: take the seat →`} onPress={() => joining.mutate({})} />
        <Button variant="neutral" title="Not me" onPress={() => router.replace('/')} />
      </>
    );
  }

  return <InvitationScreen heading={invitationHeading(invitedBy, seat.preview)}>{body()}</InvitationScreen>;
}
