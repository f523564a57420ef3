import { useRef } from 'react';

/** A function that starts `work()`, unless the last is still under way: then it joins that one. */
export function useOneAtATime() {
  const underWay = useRef(null);
  return (work) => (underWay.current ??= work().finally(() => (underWay.current = null)));
}
