// What an invitation's page says in place of its seats.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';

export function Notice({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.notice}>
      <Text variant="heading" heading={2} center>
        {title}
      </Text>
      <Text tone="secondary" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.row, padding: space.row } });
