export const systemCalls = ({ get, post, patch, remove }) => ({
  listSystems: () => get('/systems'),
  addSystem: (pairing) => post('/systems', pairing),
  editSystem: (id, changes) => patch(`/systems/${id}`, changes),
  removeSystem: (id) => remove(`/systems/${id}`),
  getState: (id) => get(`/systems/${id}/state`),
  renameZone: (zoneId, name) => patch(`/zones/${zoneId}`, { name }),
  renameOutlet: (outletId, name) => patch(`/outlets/${outletId}`, { name }),

  sendCommand: (id, command, signal) => post(`/systems/${id}/commands`, command, { signal }),
  getCommand: (id, commandId) => get(`/systems/${id}/commands/${commandId}`),

  savePreset: (id, name, outlets) => post(`/systems/${id}/presets`, { name, outlets }),
  editPreset: (id, presetId, changes) => patch(`/systems/${id}/presets/${presetId}`, changes),
  deletePreset: (id, presetId) => remove(`/systems/${id}/presets/${presetId}`),
});
