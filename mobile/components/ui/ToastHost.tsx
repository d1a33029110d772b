// Shows toasts at the top of the screen, far from the keypad. Taps pass through all but their action.
import { type ReactElement, useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createSignal, useSignal } from '@/lib/signal';
import { COLUMN_WIDTH, radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { dismissToast, type Toast, toasts } from '@/lib/toast';
import { announce } from './announce';
import { Button } from './Button';
import { Text } from './Text';

const SHOWN_MS = { plain: 4500, withAction: 8000 };

/** A modal covers the whole app, so each has a host of its own, and only the topmost host shows anything. */
const hosts = createSignal<string[]>([]);

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);
  const isTopmost = useSignal(hosts).at(-1) === id;
  const raised = useSignal(toasts);
  return (
    <View role="status" style={[styles.host, { top: top + 2 }]}>
      {isTopmost && raised.map((shown) => <ToastCard key={shown.id} {...shown} />)}
    </View>
  );
}

function ToastCard({ id, message, tone, action }: Toast): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    announce(message);
    const timer = setTimeout(() => dismissToast(id), action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [id, message, action]);
  return (
    <View style={[styles.toast, tone === 'error' && styles.error]}>
      <Text variant="row" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          title={action.title}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.row,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    minHeight: TAP_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.35)',
    pointerEvents: 'box-none',
  },
  error: { borderColor: colors.loss },
  message: { flex: 1, fontSize: 14, paddingVertical: space.row, pointerEvents: 'none' },
}));
