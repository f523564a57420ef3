import { useRef } from 'react';
import { View } from 'react-native';

// A captured pointer does all that is needed, so the screen need not wait for the gesture library.
export function Draggable({ disabled, onGrab, onDrag, onRelease, style, ...view }) {
  const press = useRef(null);
  const travelOf = ({ clientX, clientY }) => ({
    translationX: clientX - press.current.x,
    translationY: clientY - press.current.y,
  });

  function begin({ currentTarget, pointerId, button, clientX, clientY }) {
    if (disabled || button !== 0) return;
    currentTarget.setPointerCapture(pointerId);
    press.current = { x: clientX, y: clientY, moved: false };
  }

  function move(event) {
    if (!press.current) return;
    if (!press.current.moved) onGrab();
    press.current.moved = true;
    onDrag(travelOf(event));
  }

  function end(event) {
    if (press.current?.moved) onRelease(travelOf(event), event.type === 'pointerup' && !disabled);
    press.current = null;
  }

  return (
    <View
      onPointerDown={begin}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
      style={[style, { touchAction: disabled ? 'auto' : 'none', userSelect: 'none' }]}
      {...view}
    />
  );
}
