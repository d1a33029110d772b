// What a screen shows when it has nothing yet, is waiting, or has failed.
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { announce } from './announce';
import { Button } from './Button';
import { Rule } from './Rule';
import { Text } from './Text';

interface EmptyProps {
  title?: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function Empty({ title, message, children }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.middle}>
      {title ? (
        <Text variant="heading" heading={2} center>
          {title}
        </Text>
      ) : null}
      <Rule />
      <Text tone="secondary" center style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={useStyles().middle}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().accent} />
    </View>
  );
}

export function ErrorText({ id, children }: { id?: string; children: string }): ReactElement {
  useEffect(() => announce(children), [children]);
  return (
    <Text id={id} role="alert" variant="detail" tone="loss">
      {children}
    </Text>
  );
}

interface RetryProps {
  message: string;
  onRetry: () => void;
  busy?: boolean;
}

export function Retry({ message, onRetry, busy }: RetryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.retry}>
      <View style={styles.reason}>
        <ErrorText>{message}</ErrorText>
      </View>
      <Button variant="tinted" compact title="Retry" busy={busy} onPress={onRetry} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.gutter, padding: space.section },
  message: { alignSelf: 'center', maxWidth: 260 },
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.loss,
    backgroundColor: colors.card,
  },
  reason: { flex: 1 },
}));
