import { View } from 'react-native';

// Animated would draw the knob again in every frame.
export const ToggleKnob = ({ offset, duration, style }) => (
  <View
    style={[style, { transform: `translateX(${offset}px)`, transition: `transform ${duration}ms` }]}
  />
);
