// An on-or-off setting. The whole line is the switch.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, detail, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.words}>
        <Text variant="row">{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.onAccent },
}));
