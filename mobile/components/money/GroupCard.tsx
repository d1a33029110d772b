// One foursome's readiness for the round to end.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { GroupReport } from './useGroupReports';

function Check({ isFine, children }: { isFine: boolean; children: string }): ReactElement {
  return (
    <Text variant="detail" tone={isFine ? 'win' : 'loss'}>
      {isFine ? '✓' : '!'} {children}
    </Text>
  );
}

export function GroupCard({ report }: { report: GroupReport }): ReactElement {
  const { foursome, players, missing, phones, isOutOfReach } = report;
  return (
    <Card testID={`group-${foursome}`} style={styles.card}>
      <Text variant="row">
        Group {foursome} · {players}
      </Text>
      <Check isFine={missing === null}>
        {missing === null ? 'Every hole scored' : `Missing holes: ${missing}`}
      </Check>
      <Check isFine={!isOutOfReach}>{phones}</Check>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
