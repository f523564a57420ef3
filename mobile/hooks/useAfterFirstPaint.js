import { useDeferredValue } from 'react';

/** False for a component's first drawing, so that what is out of view can follow in idle time. */
export const useAfterFirstPaint = () => useDeferredValue(true, false);
