// The round's changes, newest first, and who entered each score.
import type { EditOf } from '@carryover/core/round/changes';
import { authorName, entryText } from '@carryover/core/round/history';
import { enterings, undoOf } from '@carryover/core/round/timeline';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { submit } from '@/lib/round/actions';
import { useCurrentRound } from '@/lib/round/currentRound';
import type { ViewedRound } from '@/lib/round/viewer';
import { space } from '@/lib/theme';
import { toast } from '@/lib/toast';

interface Line {
  key: string;
  text: string;
  by: string | null;
  at: number;
  undo?: EditOf<'score.set'> | null;
}

const changeLines = ({ round, viewer }: ViewedRound): Line[] =>
  [...round.history].reverse().map((entry) => ({
    key: entry.changeId,
    text: entryText(round, entry),
    by: entry.by,
    at: entry.at,
    undo: undoOf(round, entry, viewer.actorId),
  }));

const scoreLines = ({ round }: ViewedRound): Line[] =>
  enterings(round).map(({ hole, by, at, scores }) => ({
    key: `${hole} ${by}`,
    text: `Hole ${hole}: ${scores.map((score) => `${authorName(round, score.playerId)} ${score.strokes}`).join(' · ')}`,
    by,
    at,
  }));

const VIEWS = [
  {
    title: 'Changes',
    lines: changeLines,
    ifEmpty: 'Corrections, presses, Cube calls and changes to players or games will be listed here.',
  },
  { title: 'Scores', lines: scoreLines, ifEmpty: 'No scores yet. Each will be listed with who entered it.' },
];

const timeOf = (at: number): string =>
  new Date(at).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

function HistoryLine({ line: { text, by, at, undo } }: { line: Line }): ReactElement {
  const { round, viewer } = useCurrentRound();
  const isOwn = by === null ? viewer.isOrganizer : by === viewer.seat?.playerId;
  const takeBack = (edit: EditOf<'score.set'>): void => {
    const outcome = submit(round.id, edit);
    if (outcome.status === 'refused') toast(outcome.error.message, { tone: 'error' });
  };
  return (
    <Card style={styles.line}>
      <View style={styles.words}>
        <Text variant="row">{text}</Text>
        <Text variant="detail">{`by ${isOwn ? 'you' : authorName(round, by)} · ${timeOf(at)}`}</Text>
      </View>
      {undo && (
        <Button variant="tinted" compact title="Undo" label={`Undo ${text}`} onPress={() => takeBack(undo)} />
      )}
    </Card>
  );
}

export function RoundHistory(): ReactElement {
  const current = useCurrentRound();
  const [view, setView] = useState(VIEWS[0]);
  const { id } = current.round;
  return (
    <Screen
      title="History"
      back={{ href: `/round/${id}` }}
      banner={<SyncBanner roundId={id} />}
      scroll={false}
    >
      <Segmented
        label="Show"
        options={VIEWS.map((value) => ({ value, title: value.title }))}
        value={view}
        onChange={setView}
        style={styles.choice}
      />
      <FlashList
        key={view.title}
        data={view.lines(current)}
        keyExtractor={(line) => line.key}
        renderItem={({ item }) => <HistoryLine line={item} />}
        ListEmptyComponent={<Empty message={view.ifEmpty} />}
        contentContainerStyle={styles.list}
        // The newest line, an Undo's included, must come into view at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { marginHorizontal: space.gutter, marginVertical: space.md },
  list: { paddingHorizontal: space.gutter, paddingBottom: space.row },
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md, marginBottom: space.row },
  words: { flex: 1, gap: 2 },
});
