// Taking the photo, and waiting for it to be read.
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ErrorText } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { QUEUED_MESSAGE, type ScanJob } from '@/lib/scan/job';
import { pickPhoto, type Source } from '@/lib/scan/pickPhoto';
import { scans } from '@/lib/scan/scans';
import { useIsOffline } from '@/lib/sync/useSyncStatus';
import { space, useColors } from '@/lib/theme';
import { Framing } from './Framing';
import { PhotoView } from './PhotoView';

interface CaptureProps {
  card: Pick<ScanJob, 'actorId' | 'roundId' | 'foursome'>;
  job: ScanJob | undefined;
  onLeave: () => void;
}

const TROUBLES = {
  denied: 'The camera is off. Allow it in Settings, choose a photo, or enter the scores by hand.',
  unopened: 'That photo couldn’t be opened. Try another.',
  unsaved: 'The photo couldn’t be saved on this phone. Free some space and try again.',
};

function Progress({ job }: { job: ScanJob }): ReactElement {
  const { accent } = useColors();
  const isReading = !useIsOffline() && job.status === 'uploading';
  if (job.status === 'failed')
    return (
      <Card edge="loss">
        <Text variant="row">The card couldn’t be read</Text>
        <ErrorText>{job.problem.message}</ErrorText>
      </Card>
    );
  return (
    <Card edge="accent" role="status">
      <View style={styles.line}>
        {isReading && <ActivityIndicator aria-label="Working" color={accent} />}
        <Text variant="row" tone="accent" style={styles.shrink}>
          {isReading ? 'Reading the card…' : QUEUED_MESSAGE}
        </Text>
      </View>
      <Text variant="detail">
        The photo is saved on this phone. Carry on scoring: the Scorecard will say when it is ready.
      </Text>
    </Card>
  );
}

export function Capture({ card, job, onLeave }: CaptureProps): ReactElement {
  const [busy, setBusy] = useState<Source | null>(null);
  const [trouble, setTrouble] = useState<keyof typeof TROUBLES | null>(null);
  const isWaiting = job !== undefined && job.status !== 'failed';

  async function pick(source: Source): Promise<void> {
    setTrouble(null);
    setBusy(source);
    const photo = await pickPhoto(source).catch(() => 'unopened' as const);
    if (typeof photo === 'object') await scans.add(card, photo).catch(() => setTrouble('unsaved'));
    else if (photo !== 'cancelled') setTrouble(photo);
    setBusy(null);
  }

  const footer = (
    <>
      {trouble && <ErrorText>{TROUBLES[trouble]}</ErrorText>}
      {trouble === 'denied' && (
        <Button variant="tinted" title="Open Settings" onPress={() => void Linking.openSettings()} />
      )}
      {!isWaiting && (
        <Button
          title={job ? 'Take another photo' : 'Take photo'}
          busy={busy === 'camera'}
          onPress={() => void pick('camera')}
        />
      )}
      <View style={styles.line}>
        {isWaiting ? (
          <Button
            variant="danger"
            title="Discard scan"
            style={styles.half}
            onPress={() => void scans.discard(job.id)}
          />
        ) : (
          <Button
            variant="neutral"
            title="Choose photo"
            style={styles.half}
            busy={busy === 'library'}
            onPress={() => void pick('library')}
          />
        )}
        <Button
          variant={isWaiting ? 'primary' : 'neutral'}
          title="Enter by hand"
          style={styles.half}
          onPress={() => {
            if (job?.status === 'failed') void scans.discard(job.id);
            onLeave();
          }}
        />
      </View>
    </>
  );

  return (
    <Screen title="Scan card" back={{ onPress: onLeave }} footer={footer}>
      {job ? (
        <>
          <PhotoView key={job.id} job={job} height={240} />
          <Progress job={job} />
        </>
      ) : (
        <Framing />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  half: { flex: 1 },
  shrink: { flexShrink: 1 },
});
