// Swells in, lingers and fades, once.
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

export interface FleetingProps {
  ms: number;
  /** Fades without swelling. */
  still: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Fleeting({ ms, still, style, children }: FleetingProps): ReactElement {
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(time, { toValue: 1, duration: ms, useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [time, ms]);
  const inputRange = [0, 0.15, 0.75, 1];
  const opacity = time.interpolate({ inputRange, outputRange: [0, 1, 1, 0] });
  const scale = still ? 1 : time.interpolate({ inputRange, outputRange: [0.8, 1.04, 1, 1] });
  return <Animated.View style={[style, { opacity, transform: [{ scale }] }]}>{children}</Animated.View>;
}
