// One key of the keypad, or one button of the row above it: a face over a small hint.
import { memo, type ReactElement } from 'react';
import { Tap } from '@/components/ui/Tap';
import { Text, type Tone } from '@/components/ui/Text';
import { radius, themedStyles } from '@/lib/theme';
import { pressOnLift } from './pressOnLift';

export interface KeyProps<Id> {
  id: Id;
  face: string;
  hint?: string;
  hintTone?: Tone;
  label: string;
  look?: 'plain' | 'tinted' | 'solid';
  /** A word in the interface's type, not a figure in the card's. */
  worded?: boolean;
  disabled?: boolean;
  onPress: (id: Id) => void;
}

const FACE_TONES = { plain: 'text', tinted: 'accent', solid: 'onAccent' } as const;

function PlainKey<Id extends string | number>(props: KeyProps<Id>): ReactElement {
  const { id, face, hint, hintTone, label, look = 'plain', worded, disabled, onPress } = props;
  const styles = useStyles();
  const press = (): void => onPress(id);
  return (
    <Tap
      testID={`key-${id}`}
      label={label}
      disabled={disabled}
      onPress={press}
      {...(typeof id === 'number' && pressOnLift(press))}
      style={[styles.key, styles[look]]}
    >
      <Text
        variant={worded ? 'row' : 'figure'}
        tone={FACE_TONES[look]}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={worded ? styles.word : styles.figure}
      >
        {face}
      </Text>
      {hint ? (
        <Text
          variant="detail"
          tone={look === 'solid' ? 'onAccent' : hintTone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.hint}
        >
          {hint}
        </Text>
      ) : null}
    </Tap>
  );
}

export const Key = memo(PlainKey) as typeof PlainKey;

const useStyles = themedStyles((colors) => ({
  key: { flex: 1, alignItems: 'center', borderRadius: radius.card, borderWidth: 1 },
  plain: { borderColor: colors.hairline, backgroundColor: colors.raised },
  tinted: { borderColor: colors.accent, backgroundColor: colors.tint },
  solid: { borderColor: colors.accent, backgroundColor: colors.accent },
  figure: { fontSize: 25, lineHeight: 27 },
  word: { fontSize: 13, letterSpacing: -0.2, lineHeight: 19 },
  hint: { maxWidth: '96%', fontSize: 11, lineHeight: 14, fontWeight: '600' },
}));
