import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectReadOnly } from '../store/selectors';

/** Fetches a query again when `stamp` changes, or when the server is back in reach. */
export function useRefetchOn({ refetch, isFetching, requestId }, stamp) {
  const readOnly = useSelector(selectReadOnly);
  // A request that is under way may be from before the change, yet it makes `refetch` do nothing.
  const fetchedFor = useRef(isFetching && requestId ? null : stamp);

  useEffect(() => {
    if (readOnly) fetchedFor.current = null;
    if (readOnly || isFetching || fetchedFor.current === stamp) return;
    fetchedFor.current = stamp;
    refetch();
  }, [refetch, isFetching, stamp, readOnly]);
}
