import { systemIdOf } from '@hvac-zone-control/core';
import { shallowEqual, useSelector } from 'react-redux';
import {
  selectCanControl,
  selectConnection,
  selectServerNow,
  selectSystem,
  selectTempUnit,
  selectZone,
} from '../store/selectors';

// A component names what it shows, so it is drawn again only when that changes, not at each report.

function viewOf(state, systemId) {
  const system = selectSystem(state, systemId);
  return (
    system && {
      system,
      connection: selectConnection(state, systemId),
      canControl: selectCanControl(state, systemId),
      now: selectServerNow(state),
      unit: selectTempUnit(state),
    }
  );
}

/** `pick({system, connection, canControl, now, unit})`, or undefined if there is no such system. */
export const useSystem = (systemId, pick) =>
  useSelector((state) => {
    const view = viewOf(state, systemId);
    return view && pick(view);
  }, shallowEqual);

/** As `useSystem`, with the `zone` too. */
export const useZone = (zoneId, pick) =>
  useSelector((state) => {
    const zone = selectZone(state, zoneId);
    return zone && pick({ ...viewOf(state, systemIdOf(zoneId)), zone });
  }, shallowEqual);
