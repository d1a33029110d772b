// Shows whichever step this card's scan has reached. Entering scores by hand is a tap away from each.
import { PROBLEMS } from '@carryover/core/protocol/problem';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useCurrentRound } from '@/lib/round/currentRound';
import { scans, useScanJobs } from '@/lib/scan/scans';
import { mayScore } from '@/lib/scoring/places';
import { Capture } from './Capture';
import { Review } from './Review';

export function ScanScreen({ foursome }: { foursome: number }): ReactElement {
  const { round, viewer } = useCurrentRound();
  const job = useScanJobs(round.id).find((each) => each.foursome === foursome);
  const leave = (): void => goBack(`/round/${round.id}`);

  if (!mayScore(round, viewer.actorId, foursome)) {
    const reasons = {
      setup: 'The round has not started',
      live: PROBLEMS.notYourCard.message,
      finished: PROBLEMS.roundFinished.message,
    };
    return (
      <Screen title="Scan card" back={{ onPress: leave }}>
        <Empty message={reasons[round.status]}>
          {job && (
            <Button
              variant="danger"
              title="Discard scan"
              onPress={() => void scans.discard(job.id).then(leave)}
            />
          )}
        </Empty>
      </Screen>
    );
  }
  if (job?.status === 'read') return <Review key={job.id} round={round} job={job} onLeave={leave} />;
  return (
    <Capture card={{ actorId: viewer.actorId, roundId: round.id, foursome }} job={job} onLeave={leave} />
  );
}
