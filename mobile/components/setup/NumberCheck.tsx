// Shows whose account a typed number belongs to, or that this could not be checked, before it is added.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Retry } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';
import type { PlayerForm } from './usePlayerForm';

interface NumberCheckProps {
  entry: PlayerForm;
  query: NonNullable<PlayerForm['query']>;
}

export function NumberCheck({ entry, query }: NumberCheckProps): ReactElement {
  const { typed } = query;
  if ('failure' in query) {
    return (
      <>
        <Retry message={query.failure} onRetry={entry.submit} />
        <Button
          variant="neutral"
          compact
          title={`Add ${typed.name} without checking`}
          onPress={() => entry.accept(typed)}
        />
        <Text variant="detail">
          If that number has an account, its name replaces this one once you are connected.
        </Text>
      </>
    );
  }

  function reject(): void {
    entry.dropQuery();
    entry.form.setError(
      'phone',
      { message: 'Check the number, or leave it blank to add a guest' },
      { shouldFocus: true },
    );
  }

  const { id: userId, name, homeClub } = query.match;
  return (
    <Card edge="accent">
      <View role="alert" style={styles.person}>
        <Text variant="label">That number belongs to</Text>
        <Text variant="heading">{name}</Text>
        {homeClub ? <Text variant="detail">{homeClub}</Text> : null}
      </View>
      <View style={styles.answers}>
        <Button variant="neutral" compact title="Not them" onPress={reject} style={styles.answer} />
        <Button
          variant="tinted"
          compact
          title={`Add ${name}`}
          onPress={() => entry.accept({ name, userId, handicap: typed.handicap })}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { gap: 2 },
  answers: { flexDirection: 'row', gap: space.row },
  answer: { flex: 1 },
});
