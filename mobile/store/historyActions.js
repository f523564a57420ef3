import { allows, systemIdOf } from '@hvac-zone-control/core';
import { saveCsv } from '../services/saveCsv';
import { records } from './records';

export const FIRST_RANGE = '24h';

/** One day's hours say little without the days before. */
export const runtimeRangeOf = (range) => (range === '24h' ? '7d' : range);

/** Asks for what a zone's history shows first, so that it is there when the screen opens. */
export const fetchHistoryAhead = (zoneId) => (dispatch, getState) => {
  const system = getState().systems.byId[systemIdOf(zoneId)];
  if (!system || !allows(system, 'seeHistory')) return;
  const prefetch = (name, range) =>
    dispatch(records.util.prefetch(name, { zoneId, range }, { ifOlderThan: 10 }));
  prefetch('history', FIRST_RANGE);
  prefetch('runtime', runtimeRangeOf(FIRST_RANGE));
};

const BYTE_ORDER_MARK = '\ufeff';
const UNFIT_FOR_FILE_NAMES = /[\s"#%*./:<>?\\|]+/g;

export const exportHistory =
  (systemId, range) =>
  async (_dispatch, getState, { connection }) => {
    const name = getState().systems.byId[systemId].name.replace(UNFIT_FOR_FILE_NAMES, '-');
    const text = await connection.client.getHistoryCsv(systemId, range);
    // Excel needs the mark, and decoding the reply may have taken it off.
    await saveCsv(`history-${name}-${range}.csv`, BYTE_ORDER_MARK + text.trimStart());
  };
