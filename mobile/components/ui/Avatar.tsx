// A player's initial on a disc. The name is always beside it, so screen readers skip it.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/lib/theme';
import { Text } from './Text';

export function Avatar({ name, size = 38 }: { name: string; size?: number }): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[useStyles().disc, { width: size, height: size }]}>
      <Text variant="row" tone="accent" allowFontScaling={false} style={{ fontSize: size * 0.4 }}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));
