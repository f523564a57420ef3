import { SECOND, systemIdOf } from '@hvac-zone-control/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import {
  allowsControl,
  selectConnection,
  selectServerNow,
  selectSystem,
  selectTempUnit,
} from '../store/selectors';

// A component names what it shows, so it is drawn again only when that changes, not at each report.

const viewOf = weakMapMemoize((state, systemId) => {
  const system = selectSystem(state, systemId);
  const connection = selectConnection(state, systemId);
  const canControl = allowsControl(connection);
  return {
    system,
    connection,
    canControl,
    // The server takes targets, outlets and valves only once the unit has confirmed the power.
    canAdjust: canControl && system.power && !system.pending?.power,
    now: Math.ceil(selectServerNow(state) / SECOND) * SECOND,
    tempUnit: selectTempUnit(state),
  };
});

// Most changes to the store concern another system, and need no new picking.
function picking(systemId, pick) {
  let last;
  let picked;
  return (state) => {
    const view = viewOf(state, systemId);
    if (!shallowEqual(view, last)) picked = view.system && pick(view);
    last = view;
    return picked;
  };
}

/** What `pick` takes from the view above, or undefined if there is no such system. */
export const useSystem = (systemId, pick) => useSelector(picking(systemId, pick), shallowEqual);

/** As `useSystem`, with the `zone` too. */
export const useZone = (zoneId, pick) =>
  useSystem(systemIdOf(zoneId), (view) => {
    const zone = view.system.zones.find(({ id }) => id === zoneId);
    return zone && pick({ ...view, zone });
  });
