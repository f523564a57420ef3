import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** `onDrag` and `onRelease` get `{translationX, translationY}`; `onRelease` also whether it counts. */
export function Draggable({ disabled, onGrab, onDrag, onRelease, ...view }) {
  const pan = Gesture.Pan()
    .enabled(!disabled)
    .minDistance(1)
    .runOnJS(true)
    .onStart(onGrab)
    .onUpdate(onDrag)
    .onEnd(onRelease);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
