// Small rounded choices that wrap onto as many lines as they need.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChipProps {
  title: string;
  onPress: () => void;
  /** Given, the chip is a checkbox; left out, it is a button. */
  selected?: boolean;
  label?: string;
  disabled?: boolean;
}

export function Chip({ title, selected, label = title, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      {...rest}
      label={label}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant="row" tone={selected ? 'accent' : 'text'} numberOfLines={1} center style={styles.title}>
        {selected ? `✓ ${title}` : title}
      </Text>
    </Tap>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().chips}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  title: { fontSize: 14 },
}));
