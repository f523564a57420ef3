const STEPS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };
const ACTIONS = { increment: 1, decrement: -1 };

/** Props of a slider that arrow keys and screen readers can move: `onStep` gets 1 or -1. */
export const steppable = ({ disabled, onStep }) => ({
  // Not `role="slider"`, which React Native gives no trait on an iPhone, and which outranks this.
  accessibilityRole: 'adjustable',
  tabIndex: disabled ? -1 : 0,
  onKeyDown(event) {
    if (disabled || !STEPS[event.key]) return;
    event.preventDefault();
    onStep(STEPS[event.key]);
  },
  accessibilityActions: Object.keys(ACTIONS).map((name) => ({ name })),
  onAccessibilityAction: ({ nativeEvent }) => disabled || onStep(ACTIONS[nativeEvent.actionName]),
});
