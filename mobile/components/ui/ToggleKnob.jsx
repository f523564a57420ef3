import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

/** A view that slides to `offset`, off the JavaScript thread. */
export function ToggleKnob({ offset, duration, style }) {
  const [translateX] = useState(() => new Animated.Value(offset));
  const heading = useRef(offset);

  useEffect(() => {
    if (heading.current === offset) return;
    heading.current = offset;
    Animated.timing(translateX, { toValue: offset, duration, useNativeDriver: true }).start();
  }, [translateX, offset, duration]);

  return <Animated.View style={[style, { transform: [{ translateX }] }]} />;
}
