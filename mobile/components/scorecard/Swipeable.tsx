// Turns a sideways swipe into the next or the previous hole. Taps and scrolling pass through.
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { PanResponder, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

export const SWIPE_STARTS_AT = 24;
/** Measured from where the swipe was recognised. */
const TURNS_AT = 24;

interface SwipeableProps {
  onTurn: (by: 1 | -1) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Swipeable({ onTurn, style, children }: SwipeableProps): ReactElement {
  const [drag, setDrag] = useState<number | null>(null);
  const { panHandlers } = useMemo(() => {
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture(_, { dx, dy }) {
        return Math.abs(dx) > SWIPE_STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy);
      },
      onPanResponderGrant: () => setDrag(0),
      onPanResponderMove: (_, { dx }) => setDrag(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => setDrag(null),
      onPanResponderRelease(_, { dx }) {
        setDrag(null);
        if (Math.abs(dx) > TURNS_AT) onTurn(dx < 0 ? 1 : -1);
      },
    });
  }, [onTurn]);
  const dragged = drag !== null && [styles.dragged, { transform: [{ translateX: drag / 4 }] }];
  return (
    <View {...panHandlers} style={[style, dragged]}>
      {children}
    </View>
  );
}

// A mouse that lets go over the row it went down on would otherwise click it too.
const styles = StyleSheet.create({ dragged: { pointerEvents: 'box-only' } });
