import { useDeferredValue } from 'react';

/** False for a component's first drawing, so that what is out of view can follow in idle time. */
export const useAfterFirstPaint = () => useDeferredValue(true, false);

/** The first `count` items for a component's first drawing, and then all of them. */
export const useFirstFew = (items, count) =>
  useAfterFirstPaint() ? items : items?.slice(0, count);
