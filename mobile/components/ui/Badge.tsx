// A word or two of status in an outlined pill.
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, useColors } from '@/lib/theme';
import { Text } from './Text';

interface BadgeProps {
  title: string;
  tone?: 'accent' | 'win' | 'loss' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

export function Badge({ title, tone = 'accent', style }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { borderColor: useColors()[tone] }, style]}>
      <Text variant="label" tone={tone} numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 4, borderWidth: 1, borderRadius: radius.pill },
});
