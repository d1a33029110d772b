// A group of rows under a small label.
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { space } from '@/lib/theme';
import { Text } from './Text';

interface SectionProps {
  label: string;
  /** At the right-hand end of the label's line. */
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Section({ label, right, style, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.line}>
        <Text variant="label" heading={2} style={styles.label}>
          {label}
        </Text>
        {right}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.row, marginTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  label: { flex: 1 },
});
