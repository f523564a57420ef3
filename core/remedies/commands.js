export const powerCommand = (power) => ({ kind: 'power', payload: { power } });
export const modeCommand = (mode) => ({ kind: 'mode', payload: { mode } });
export const zonesCommand = (zones) => ({ kind: 'zones', payload: { zones } });

export const canSetMode = (state, mode) => state.supportsModeControl && state.modes.includes(mode);

export const zonesOf = (state, alarms) =>
  state.zones.filter((zone) => zone.reported && alarms.some(({ zoneId }) => zoneId === zone.id));
