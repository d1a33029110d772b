// A link that leads nowhere: why, and what to try next.
import { PROBLEMS, type Problem } from '@carryover/core/protocol/problem';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { detour } from '@/lib/links/paths';
import { useUser } from '@/lib/session/useSession';
import { CodeEntry } from './CodeEntry';

const ADVICE: Record<string, string> = {
  [PROBLEMS.codeNotFound.key]: 'Check it with the organizer, who may have changed it.',
  [PROBLEMS.roundFinished.key]: 'Its result is shown only to those who played.',
};

export function DeadEnd({ problem, next }: { problem: Problem; next?: string }): ReactElement {
  const advice = ADVICE[problem.key];
  const mayHavePlayed = useUser() === null && problem.key === PROBLEMS.roundFinished.key;
  return (
    <Screen title="Join a round" contentStyle={styles.content}>
      <Empty title={advice ? problem.message : 'Can’t open this link'} message={advice ?? problem.message}>
        {mayHavePlayed && (
          <Button
            variant="tinted"
            title="I played: sign in"
            onPress={() => router.push(detour('/sign-in', { next }))}
          />
        )}
      </Empty>
      <CodeEntry label="Try another code" />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 0 } });
