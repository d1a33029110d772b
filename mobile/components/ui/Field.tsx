// A text input with its label above it and its error beside it.
import { type ReactElement, type Ref, useId, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { ErrorText } from './States';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose column heading already says what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string;
  /** Marks a field too narrow for its error, which the caller shows under the line. */
  invalid?: boolean;
  hint?: string;
  /** Makes the return key walk on, keeping the keyboard up: focus the next field here. */
  onNext?: () => void;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps): ReactElement {
  const { label, hideLabel, error, invalid = Boolean(error), hint, onNext, ...inputProps } = props;
  const { containerStyle, style, onFocus, onBlur, ...rest } = inputProps;
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const described = {
    'aria-invalid': invalid,
    'aria-describedby': error || hint ? noteId : undefined,
  };
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text variant="detail" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.faint}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.6}
        {...described}
        // react-native-web knows only the older of the two props that keep the keyboard up.
        {...(onNext && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          blurOnSubmit: false,
          onSubmitEditing: onNext,
        })}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, focused && styles.focused, invalid && styles.invalid, style]}
      />
      {error ? <ErrorText id={noteId}>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text id={noteId} variant="detail">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.row,
    // Below 16, Safari zooms the page when the field is focused.
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.loss, boxShadow: 'none' },
}));
