// Gestures need no root on the web, so the first screen need not wait for their library.
export { Fragment as GestureRoot } from 'react';
