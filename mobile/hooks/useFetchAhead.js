import { SECOND } from '@hvac-zone-control/core';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

const ONCE_DRAWN = SECOND;

/** Fetches a record for a screen that may come next, so that it opens at once. No `id`, no fetch. */
export function useFetchAhead(endpoint, id) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!id) return undefined;
    let query;
    const start = () => (query = dispatch(endpoint.initiate(id)));
    const timer = setTimeout(start, ONCE_DRAWN);
    return () => {
      clearTimeout(timer);
      query?.unsubscribe();
    };
  }, [dispatch, endpoint, id]);
}
