// A gold diamond on a rule: the app's only ornament.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '@/lib/theme';

export function Rule(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rule}>
      <View style={styles.line} />
      <View style={styles.diamond} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.row,
    width: '76%',
    height: 12,
  },
  line: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.accent },
  diamond: { width: 6, height: 6, backgroundColor: colors.accent, transform: [{ rotate: '45deg' }] },
}));
