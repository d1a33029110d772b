// Who owes whom so far, for everyone and with no signal. The organizer ends the round from here.
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentRound } from '@/lib/round/currentRound';
import { EndRoundButton } from './EndRoundButton';
import { GroupCard } from './GroupCard';
import { NetsList } from './NetsList';
import { PaymentsList } from './PaymentsList';
import { ShareSettlement } from './ShareSettlement';
import { useGroupReports } from './useGroupReports';
import { useSettlement } from './useSettlement';

export function EndScreen(): ReactElement {
  const viewed = useCurrentRound();
  const { round, viewer } = viewed;
  const settlement = useSettlement(round);
  const groups = useGroupReports(viewed);
  if (round.status === 'setup') return <Redirect href={`/round/${round.id}`} />;
  const viewerId = viewer.seat?.playerId ?? null;
  const canEnd = viewer.isOrganizer && round.status === 'live';
  return (
    <Screen
      title={viewer.isOrganizer ? 'End the round' : 'Money so far'}
      back={{ href: `/round/${round.id}` }}
      right={
        <ShareSettlement variant="link" title="Share" round={round} settlement={settlement} when="so far" />
      }
      banner={<SyncBanner roundId={round.id} />}
      footer={canEnd && <EndRoundButton round={round} groups={groups} />}
    >
      {canEnd && (
        <Section label="Cards">
          {groups.map((report) => (
            <GroupCard key={report.foursome} report={report} />
          ))}
        </Section>
      )}
      <Section label="Who owes whom so far">
        <PaymentsList round={round} payments={settlement.payments} viewerId={viewerId} />
        <Text variant="detail">
          An open match counts for whoever leads it, and a hole with a missing score counts for nothing.
          {viewer.isOrganizer ? '' : ' Only the organizer can end the round.'}
        </Text>
      </Section>
      <Section label="As it stands">
        <NetsList round={round} viewerId={viewerId} />
      </Section>
    </Screen>
  );
}
