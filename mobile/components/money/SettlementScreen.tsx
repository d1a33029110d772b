// A finished round: the reader's result, the fewest payments, and everyone's net.
import { SETTLE_OUTSIDE } from '@carryover/core/money/ending';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { dayOf } from '@/lib/dates';
import { useCurrentRound } from '@/lib/round/currentRound';
import { NetsList } from './NetsList';
import { PaymentsList } from './PaymentsList';
import { ResultCard } from './ResultCard';
import { ShareSettlement } from './ShareSettlement';

export function SettlementScreen(): ReactElement {
  const { round, viewer } = useCurrentRound();
  const { settlement } = round;
  if (settlement === null) return <Redirect href={`/round/${round.id}`} />;
  const viewerId = viewer.seat?.playerId ?? null;
  const date = dayOf(settlement.computedAt);
  return (
    <Screen
      title="Settlement"
      back={viewer.isGuest ? false : { label: 'Home', onPress: () => router.dismissTo('/') }}
      right={<Button variant="link" title="Card" onPress={() => router.push(`/round/${round.id}/card`)} />}
      banner={<SyncBanner roundId={round.id} />}
      footer={<ShareSettlement title="Share settlement" round={round} settlement={settlement} when={date} />}
    >
      <ResultCard round={round} nets={settlement.nets} seat={viewer.seat} date={date} />
      <Section label="Payments">
        <PaymentsList round={round} payments={settlement.payments} viewerId={viewerId} />
        <Text variant="detail" center>
          {SETTLE_OUTSIDE}
        </Text>
      </Section>
      <Section label="Results">
        <NetsList round={round} viewerId={viewerId} />
      </Section>
      <Button
        variant="neutral"
        title="Who changed what"
        onPress={() => router.push(`/round/${round.id}/history`)}
      />
      {viewer.isGuest && (
        <Button variant="link" title="Join another round →" onPress={() => router.push('/join')} />
      )}
    </Screen>
  );
}
