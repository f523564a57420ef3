import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectReadOnly } from '../store/selectors';

/** Fetches a query again when `stamp` changes, or when the server is back in reach. */
export function useRefetchOn({ refetch }, stamp) {
  const readOnly = useSelector(selectReadOnly);
  const fetchedFor = useRef(stamp);

  useEffect(() => {
    if (!readOnly && fetchedFor.current !== stamp) refetch();
    fetchedFor.current = readOnly ? null : stamp;
  }, [refetch, stamp, readOnly]);
}
